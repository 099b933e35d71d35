/** @param {import('../../../utils/places/towns.js').NamedTown} town @param {import('../../../utils/types.js').Locale} locale */
export const townName = ({ placeName, arabicName }, locale) => (locale === 'ar' && arabicName) || placeName;
