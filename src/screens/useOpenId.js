/** The id of the row whose screen lies beside the list, in the wide layout. @returns {string | undefined} */
export const useOpenId = () => undefined;
