export const KEPT_CHAT = {};

/** @param {import('../effects').On} _on */
export function chatEffects(_on) {}
