import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/**
 * What gestures and the keyboard need at the root of a phone app.
 * @param {{ children: import('react').ReactNode }} props
 */
export function TouchRoot({ children }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
