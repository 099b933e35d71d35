import { createContext, useContext } from 'react';

/** @import { ReactNode } from 'react' */

/**
 * What the kit needs to know of a form.
 * @typedef {object} FormState
 * @property {boolean} saving No control takes a change meanwhile, so what is on screen is what was sent.
 * @property {number} attempts How many saves have been tried. After each, the first error is brought into view.
 */

const Locked = createContext(false);
const EndedAttempts = createContext(0);

export const useLocked = () => useContext(Locked);

/** 0 while an attempt is under way. */
export const useEndedAttempts = () => useContext(EndedAttempts);

/** @param {{ form: FormState | undefined, children: ReactNode }} props */
export function FormStateProvider({ form: { saving, attempts } = { saving: false, attempts: 0 }, children }) {
  return (
    <Locked.Provider value={saving}>
      <EndedAttempts.Provider value={saving ? 0 : attempts}>{children}</EndedAttempts.Provider>
    </Locked.Provider>
  );
}
