export const KEPT_CUSTOMERS = {};

/** @param {import('../effects').On} _on */
export function customerEffects(_on) {}
