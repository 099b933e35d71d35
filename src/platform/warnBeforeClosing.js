/** A phone app is closed without being asked. @type {() => () => void} */
export const warnBeforeClosing = () => () => {};
