import { createContext, useContext } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

/** React Native's own does not hear of a keyboard that opens over a dialog on Android. */
export { KeyboardAvoidingView as ClearOfKeyboard } from 'react-native-keyboard-controller';

/** How much of the screen the pinned actions take, since they ride on the keyboard. */
const FooterHeight = createContext(0);

export const FooterHeightProvider = FooterHeight.Provider;

/**
 * Scrolls the field being typed in clear of the keyboard.
 * @param {import('react-native').ScrollViewProps & { ref?: import('react').Ref<any> }} props
 */
export function Scroll(props) {
  return <KeyboardAwareScrollView bottomOffset={useContext(FooterHeight) + space.xxl} {...props} />;
}

/** @param {import('react-native').ViewProps} props */
export function AboveKeyboard(props) {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}
