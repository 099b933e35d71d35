// Release 0.1 kept its whole offline copy under one key. Its rows had no version, and its lines no total.

export const FIRST_COPY = 'account.offlineCopy.1';

/** A reviver for `JSON.parse`. Version 0 gives way to whatever the server sends. @param {string} _key @param {any} value */
export function upgraded(_key, value) {
  if (value?.updatedAt || value?.currency) return { ...value, version: 0 };
  if (value?.unitPrice) return { ...value, lineTotal: value.unitPrice * value.qty - value.lineDiscount };
  return value;
}
