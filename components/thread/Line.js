import { Text, textSizes } from '../Text';

/**
 * One line of what someone typed. It is as high as Arabic needs in every language, or the dots under a letter are cut.
 * @param {Parameters<typeof Text>[0]} props
 */
export function Line({ size = 'body', ...props }) {
  return <Text typed numberOfLines={1} size={size} style={textSizes.rtl[size]} {...props} />;
}
