/**
 * @param {import('./useWords').Words} words
 * @param {{ status: import('../../utils/types.js').OrderStatus, broughtBack?: boolean }} order
 */
export const statusText = ({ t }, { status, broughtBack }) =>
  t(`status.${broughtBack ? 'broughtBack' : status}`);
