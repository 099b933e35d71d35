/** @param {'ltr' | 'rtl'} direction @param {string} locale */
export async function applyDirection(direction, locale) {
  Object.assign(document.documentElement, { dir: direction, lang: locale });
}
