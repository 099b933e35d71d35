/**
 * Gives the props of the view in which screens open. Only a browser has a keyboard's focus to move there.
 * @type {(screen: string | undefined) => object}
 */
export const usePaneFocus = () => ({});
