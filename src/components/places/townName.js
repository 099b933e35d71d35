/** @import { NamedTown } from '../../../utils/places/towns.js' */
/** @import { Locale } from '../../../utils/types.js' */

/** @type {Record<string, string | undefined>} */
const ARABIC_REGIONS = {
  'Tanger-Tetouan-Al Hoceima': 'طنجة تطوان الحسيمة',
  Oriental: 'الشرق',
  'Fes-Meknes': 'فاس مكناس',
  'Rabat-Salé-Kénitra': 'الرباط سلا القنيطرة',
  'Beni Mellal-Khenifra': 'بني ملال خنيفرة',
  'Casablanca-Settat': 'الدار البيضاء سطات',
  'Marrakesh-Safi': 'مراكش آسفي',
  'Drâa-Tafilalet': 'درعة تافيلالت',
  'Souss-Massa': 'سوس ماسة',
  'Guelmim-Oued Noun': 'كلميم واد نون',
  'Laayoune-Sakia El Hamra': 'العيون الساقية الحمراء',
  'Dakhla-Oued Ed-Dahab': 'الداخلة وادي الذهب',
};

/** @param {NamedTown} town @param {Locale} locale */
export const townName = ({ placeName, arabicName }, locale) => (locale === 'ar' && arabicName) || placeName;

/** @param {NamedTown} town @param {Locale} locale */
export const regionName = ({ adminName1 }, locale) =>
  (locale === 'ar' && ARABIC_REGIONS[adminName1]) || adminName1;
