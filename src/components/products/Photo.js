import { Image } from 'expo-image';
import { serverUrl } from '../../platform/serverUrl';

/**
 * A photo on the server, or one just picked on this device.
 * @param {import('expo-image').ImageProps & { uri: string }} props
 */
export function Photo({ uri, alt = '', ...props }) {
  const source = { uri: uri.startsWith('/api/') ? serverUrl + uri : uri };
  return <Image source={source} recyclingKey={uri} alt={alt} accessibilityLabel={alt} {...props} />;
}
