import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../overlays/Confirm';
import { DirectionProvider, DirectionRoot } from '../Direction';
import { DoubleTapShield } from '../DoubleTap';
import { DarkProvider, themed } from '../theme';
import { ToastProvider } from '../overlays/Toast';
import { TouchRoot } from './TouchRoot';
import { useKitFonts } from './useKitFonts';

/** @import { ReactNode } from 'react' */

const useStyles = themed((colors) => ({
  // The status bar lies on the header's colour.
  frame: { flex: 1, backgroundColor: colors.header },
  window: { flex: 1, backgroundColor: colors.page },
}));

/** @param {{ children: ReactNode }} props */
function Window({ children }) {
  const styles = useStyles();
  const fontsSettled = useKitFonts();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
      <StatusBar style="light" />
      <DirectionRoot role="main" style={styles.window}>
        <ToastProvider>
          <ConfirmProvider>{fontsSettled && children}</ConfirmProvider>
        </ToastProvider>
      </DirectionRoot>
    </SafeAreaView>
  );
}

/**
 * Everything that the kit's parts expect around them.
 * @param {{ direction: 'ltr' | 'rtl', children: ReactNode }} props
 */
export function KitRoot({ direction, children }) {
  return (
    <SafeAreaProvider>
      <TouchRoot>
        <DarkProvider value={useColorScheme() === 'dark'}>
          <DirectionProvider value={direction}>
            <Window>{children}</Window>
            <DoubleTapShield />
          </DirectionProvider>
        </DarkProvider>
      </TouchRoot>
    </SafeAreaProvider>
  );
}
