/**
 * Calls `onChange` each time the selected part of the state is another value. Gives the function that stops it.
 * @template State, Part
 * @param {Pick<import('@reduxjs/toolkit').Store<State>, 'getState' | 'subscribe'>} store
 * @param {(state: State) => Part} select
 * @param {(part: Part) => void} onChange
 */
export function watch(store, select, onChange) {
  let last = select(store.getState());
  let watching = true;
  const unsubscribe = store.subscribe(() => {
    const part = select(store.getState());
    if (watching && part !== last) onChange((last = part));
  });
  return () => {
    // Redux still calls a listener that is removed during a dispatch.
    watching = false;
    unsubscribe();
  };
}
