// What lies beside the list, in the wide layout.
import { createContext, useContext } from 'react';

const Open = createContext(/** @type {{ name: string, params?: { id?: string } } | undefined} */ (undefined));

export const OpenProvider = Open.Provider;

/** The id of the row whose screen is open. */
export const useOpenId = () => useContext(Open)?.params?.id;

/** The name of that screen, for a menu. */
export const useOpenScreen = () => useContext(Open)?.name;
