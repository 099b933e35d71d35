import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../frame/wide';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { height, radius, space, themed, width } from '../theme';

const SHOWN_MS = 3_000;

const useStyles = themed((colors) => ({
  // Above the tabs and the main action, and taps go through: it never holds up the next sale.
  layer: {
    position: 'absolute',
    bottom: 2 * height.row,
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Over the foot of the list or the catalogue, clear of every total.
  wide: {
    bottom: space.xl,
    start: width.rail + space.lg,
    maxWidth: width.list - 2 * space.lg,
    alignItems: 'flex-start',
  },
  toast: { maxWidth: '100%', padding: space.md, borderRadius: radius.control, backgroundColor: colors.ink },
}));

/** @param {{ text: string }} props */
function Toast({ text }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View style={[styles.layer, wide && styles.wide, { marginBottom: useSafeAreaInsets().bottom }]}>
      <Row role="alert" aria-live="polite" accessible style={styles.toast}>
        <Icon name="check-circle" color="page" />
        <Text size="small" strong color="page">
          {text}
        </Text>
      </Row>
    </View>
  );
}

const ToastContext = createContext(/** @type {((text: string) => void) | null} */ (null));

/** Gives the function that says, briefly, that something was done. */
export const useToast = () => /** @type {(text: string) => void} */ (useContext(ToastContext));

/** @param {{ children: import('react').ReactNode }} props */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(/** @type {{ text: string } | null} */ (null));
  const show = useCallback((/** @type {string} */ text) => setToast({ text }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  /** The owner's next touch ends it, and goes on to whatever was touched. */
  function hide() {
    setToast(null);
    return false;
  }

  return (
    <ToastContext.Provider value={show}>
      <Stack grow onStartShouldSetResponderCapture={hide}>
        {children}
      </Stack>
      {toast && <Toast text={toast.text} />}
    </ToastContext.Provider>
  );
}
