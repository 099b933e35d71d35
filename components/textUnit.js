/** Phones apply their owner's text size to points by themselves. @param {number} points */
export const textUnit = (points) => points;
