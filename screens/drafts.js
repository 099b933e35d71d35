// Back to the choice of role closes a form, and what was typed there is still in it on the way forward.
import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { useForm } from '@shop/forms/useForm';

const ValuesByScreen = createContext(/** @type {Map<string, any>} */ (new Map()));

/** @param {{ children: import('react').ReactNode }} props */
export function Drafts({ children }) {
  const [drafts] = useState(() => new Map());
  return <ValuesByScreen.Provider value={drafts}>{children}</ValuesByScreen.Provider>;
}

/** @type {typeof useForm} */
export function useDraftForm(initialValues, read) {
  const drafts = useContext(ValuesByScreen);
  const { name } = useRoute();
  const form = useForm(drafts.get(name) ?? initialValues, read);
  useEffect(() => void drafts.set(name, form.values), [drafts, name, form.values]);
  return form;
}
