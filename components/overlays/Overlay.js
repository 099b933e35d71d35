import { Modal } from 'react-native';
import { DirectionRoot } from '../Direction';
import { DoubleTapShield } from '../DoubleTap';

/**
 * A window over the app, in its direction and with its guard against double taps. It is open while it is mounted.
 * @param {{ label: string, onClose: () => void, style: import('react-native').ViewProps['style'], children: import('react').ReactNode }} props
 */
export function Overlay({ label, onClose, style, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <DirectionRoot style={style}>{children}</DirectionRoot>
      <DoubleTapShield />
    </Modal>
  );
}
