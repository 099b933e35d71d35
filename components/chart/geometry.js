// Where a chart's bars and labels go. Distances run from the start of the line, unless a function mirrors them.

const WIDEST_BAR = 56;
const WIDEST_GAP = 14;
const CORNER = 6;
/** A zero is a line on the axis, and the least amount stands well above it. */
const ZERO_HEIGHT = 2;
const LEAST_HEIGHT = 6;
const LABEL_GAP = 6;

/**
 * Each bar's box, measured from the left and the top.
 * @param {number[]} values
 * @param {{ width: number, height: number, mirrored: boolean }} plot
 */
export function barBoxes(values, { width, height, mirrored }) {
  const slot = width / values.length;
  const barWidth = Math.min(WIDEST_BAR, slot - Math.min(WIDEST_GAP, slot / 4));
  const highest = Math.max(...values);
  return values.map((value, index) => {
    const barHeight = value > 0 ? Math.max(LEAST_HEIGHT, (value / highest) * height) : ZERO_HEIGHT;
    const place = mirrored ? values.length - 1 - index : index;
    return {
      x: (place + 0.5) * slot - barWidth / 2,
      y: height - barHeight,
      width: barWidth,
      height: barHeight,
    };
  });
}

/** The outline of a box with its top corners rounded. @param {ReturnType<typeof barBoxes>[number]} box */
export function outlineOf({ x, y, width, height }) {
  const r = Math.min(CORNER, width / 3, height / 2);
  const corner = (/** @type {number} */ dy) => `a${r} ${r} 0 0 1 ${r} ${dy}`;
  return `M${x} ${y + height}V${y + r}${corner(-r)}h${width - 2 * r}${corner(r)}V${y + height}z`;
}

/**
 * As many labels as fit without touching, evenly spaced, each centred on its bar as far as the chart's ends allow.
 * @param {{ count: number, width: number, labelWidth: number, anchor: number }} line The bar at `anchor` has one.
 * @returns {{ index: number, start: number }[]}
 */
export function placeLabels({ count, width, labelWidth, anchor }) {
  const all = Array.from({ length: count }, (_, index) => ({
    index,
    start: Math.max(0, Math.min(((index + 0.5) * width) / count - labelWidth / 2, width - labelWidth)),
  }));
  for (let step = 1; ; step += 1) {
    const labels = all.filter(({ index }) => (index - anchor) % step === 0);
    if (labels.slice(1).every(({ start }, before) => start - labels[before].start >= labelWidth + LABEL_GAP))
      return labels;
  }
}
