/**
 * Calls `onChange` each time the selected part of the state is another value. Gives the function that stops it.
 * @template State, Part
 * @param {Pick<import('@reduxjs/toolkit').Store<State>, 'getState' | 'subscribe'>} store
 * @param {(state: State) => Part} select
 * @param {(part: Part) => void} onChange
 */
export function watch(store, select, onChange) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const part = select(store.getState());
    if (part !== last) onChange((last = part));
  });
}
