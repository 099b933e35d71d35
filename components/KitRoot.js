import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmProvider } from './Confirm';
import { DirectionProvider, DirectionRoot } from './Direction';
import { themed } from './theme';
import { ToastProvider } from './Toast';
import { TouchRoot } from './TouchRoot';
import { useKitFonts } from './useKitFonts';

const useStyles = themed((colors) => ({
  // The status bar lies on the header's colour.
  frame: { flex: 1, backgroundColor: colors.header },
  window: { flex: 1, backgroundColor: colors.page },
}));

/** Everything that the kit's parts expect around them. @param {{ direction: 'ltr' | 'rtl', children: import('react').ReactNode }} props */
export function KitRoot({ direction, children }) {
  const styles = useStyles();
  const fontsSettled = useKitFonts();
  return (
    <SafeAreaProvider>
      <TouchRoot>
        <DirectionProvider value={direction}>
          <StatusBar style="light" />
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
            <DirectionRoot role="main" style={styles.window}>
              <ToastProvider>
                <ConfirmProvider>{fontsSettled && children}</ConfirmProvider>
              </ToastProvider>
            </DirectionRoot>
          </SafeAreaView>
        </DirectionProvider>
      </TouchRoot>
    </SafeAreaProvider>
  );
}
