import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';
import { column, space } from './theme';

const SHOWN_MS = 3_000;

const styles = StyleSheet.create({
  // Over the header, and taps go through: it never stands between the owner and the next sale.
  layer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  toast: { ...column, padding: space.sm },
});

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

  return (
    <ToastContext.Provider value={show}>
      {children}
      {toast && (
        <View style={styles.layer}>
          <View style={styles.toast}>
            <Notice tone="success" text={toast.text} />
          </View>
        </View>
      )}
    </ToastContext.Provider>
  );
}
