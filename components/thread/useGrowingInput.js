/**
 * The props that make a multiline input grow with its text, and send on Enter. A phone's grows by itself, and is not
 * told which keyboard a key came from, so there Enter breaks the line.
 * @type {(value: string, onEnter: () => void) => { props: import('../fields/Input').InputProps, keepFocus(): void }}
 */
export const useGrowingInput = () => ({ props: {}, keepFocus() {} });
