/** Browsers apply their owner's text size to rem, not to px. @param {number} points */
export const textUnit = (points) => `${points / 16}rem`;
