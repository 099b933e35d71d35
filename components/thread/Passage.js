import { Platform } from 'react-native';
import { useDirection } from '../Direction';
import { Text, textSizes } from '../Text';

/**
 * Text that starts at the side where its own script starts, whatever the language of the app.
 * @param {{ direction: 'ltr' | 'rtl', children: string }} props
 */
export function Passage({ direction, children }) {
  const layout = useDirection();
  // A phone mirrors "left" in a right-to-left layout; a browser does not.
  const atLeft = direction === (Platform.OS === 'web' ? 'ltr' : layout);
  return (
    <Text
      selectable
      style={[
        textSizes[direction].body,
        { writingDirection: direction, textAlign: atLeft ? 'left' : 'right' },
      ]}
    >
      {children}
    </Text>
  );
}
