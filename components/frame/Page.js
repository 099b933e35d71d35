import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEndedAttempts } from '../FormState';
import { Scroll } from './keyboard';
import { column, height, space } from '../theme';

/** @import { ReactNode } from 'react' */

/** An error is shown with its field and that field's label, which are above it. */
const ABOVE_AN_ERROR = 2 * height.row;

const styles = StyleSheet.create({ page: { ...column, padding: space.md, gap: space.md } });

/** @typedef {import('react').RefObject<View | null>} ViewRef */

const Errors = createContext(/** @type {Set<ViewRef> | null} */ (null));

/** Gives the ref by which an error lets the page around it scroll there. */
export function useErrorRef() {
  const errors = useContext(Errors);
  const ref = useRef(/** @type {View | null} */ (null));
  useEffect(() => {
    errors?.add(ref);
    return () => void errors?.delete(ref);
  }, [errors]);
  return ref;
}

/** @param {View} view @param {View} content @returns {Promise<number>} */
const topOf = (view, content) => new Promise((resolve) => view.measureLayout(content, (_x, y) => resolve(y)));

/**
 * A body that scrolls as a whole, under a `banner` as wide as the window.
 * @param {{ banner?: ReactNode, children: ReactNode }} props
 */
export function Page({ banner, children }) {
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const [errors] = useState(() => /** @type {Set<ViewRef>} */ (new Set()));
  const attempts = useEndedAttempts();

  useEffect(() => {
    const whole = content.current;
    const shown = [...errors].flatMap(({ current }) => current ?? []);
    if (attempts === 0 || shown.length === 0 || !whole) return;
    Promise.all(shown.map((error) => topOf(error, whole))).then((tops) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ABOVE_AN_ERROR), animated: false }),
    );
  }, [attempts, errors]);

  return (
    <Scroll ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View ref={content} collapsable={false}>
        {banner}
        <View style={styles.page}>
          <Errors.Provider value={errors}>{children}</Errors.Provider>
        </View>
      </View>
    </Scroll>
  );
}
