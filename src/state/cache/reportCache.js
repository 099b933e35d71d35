export const KEPT_REPORTS = {};

/** @param {import('../effects').On} _on */
export function reportEffects(_on) {}
