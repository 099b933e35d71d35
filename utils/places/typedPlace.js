// Reads a position from what people type or paste: coordinates, or a map's link, alone or inside a message.
import { plainText } from '../text.js';

/** @import { Pin } from '../types.js' */

/**
 * `swapped` and `signed` are the pin that was most likely meant: the other way round, or with its longitude's minus.
 * @typedef {{ value: Pin, code?: never, swapped?: never, signed?: never }
 *   | { value?: never, code: 'bad_place' | 'short_link' | 'swapped_place', swapped?: Pin, signed?: Pin }} PlaceReading
 */

export const LINK = /(?:https?:\/\/|geo:|\b(?:[a-z\d-]+\.)+[a-z]{2,}[/?])\S*/gi;
const SHORTENED =
  /^(?:https?:\/\/)?(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple|bit\.ly|tinyurl\.com|t\.co)\//i;

const LINKED = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const LINKED_PAIR = String.raw`${LINKED}[+ ]*,[+ ]*${LINKED}(?!\d)`;

/** The marked place comes before the centre of the sender's view, which can be streets away. */
const IN_A_LINK = [
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:[+ ]*|[^&@]*@)?${LINKED_PAIR}`,
  String.raw`.*!3d${LINKED}!4d${LINKED}`,
  String.raw`/(?:place|search|dir/[^/]*)/${LINKED_PAIR}`,
  String.raw`[?&]mlat=${LINKED}&mlon=${LINKED}`,
  String.raw`(?:^geo:|/@|[?&](?:ll|center)=)${LINKED_PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

// 33°34'23.2"N 7°35'23.3"W, or 33.5731° N, 7.5898° W. In French, west is O.
const PART = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = String.raw`${PART} ?°? ?(?:${PART} ?' ?(?:${PART} ?" ?)?)?`;
const BY_COMPASS = new RegExp(String.raw`(?:^|[^\d.,-])${ANGLE}([NS])[ ,;]*${ANGLE}([EWO])(?![a-z])`, 'i');

const BETWEEN = String.raw`°?(?: ?[,;/] ?| |(?=-))(?:l(?:ng|on|ong|ongitude) ?[:=]? ?)?`;
const TYPED = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)`;
const ALONE = new RegExp(String.raw`^[([]? ?${TYPED}${BETWEEN}${TYPED}°? ?[)\]]?$`, 'i');
// Among other words, it takes three decimals to tell coordinates from prices and times.
const PRECISE = String.raw`(-?\d{1,3}[.,]\d{3,})`;
const AMONG_WORDS = new RegExp(String.raw`(?:^|[^\d.,-])${PRECISE}${BETWEEN}${PRECISE}`, 'i');

/** @param {string} text */
const toNumber = (text = '0') => Number(text.replace(',', '.'));

/** Six decimals are a tenth of a metre. @param {number} degrees */
const rounded = (degrees) => Number(degrees.toFixed(6)) + 0;

/** @param {Pin} pin */
const isAroundMorocco = ({ lat, lng }) => lat >= 20 && lat <= 37 && lng >= -18 && lng <= 0;

/** @param {RegExpExecArray | null | undefined} match @returns {Pin | undefined} */
const pairIn = (match) => (match ? { lat: toNumber(match[1]), lng: toNumber(match[2]) } : undefined);

/** @param {string} text */
function byCompass(text) {
  const match = BY_COMPASS.exec(text.replace(/[′’]/g, "'").replace(/''|”/g, '"'));
  if (!match) return undefined;
  const [lat, lng] = [match.slice(1, 5), match.slice(5)].map(([degrees, minutes, seconds, side]) => {
    if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return NaN;
    const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
    return /[SWO]/i.test(side) ? -size : size;
  });
  return { lat, lng };
}

/** A link that was cut short can end inside an escape. @param {string} link */
function unescaped(link) {
  try {
    return decodeURIComponent(link);
  } catch {
    return link.replace(/%2C/gi, ',');
  }
}

/** @param {string} link */
function inLink(link) {
  const text = unescaped(link);
  return pairIn(IN_A_LINK.map((pattern) => pattern.exec(text)).find(Boolean));
}

/** @param {string} text */
function inWords(text) {
  // Two plain whole numbers are a postal code with a space in it, or one number with its decimals.
  const alone = /^\d+(?:[ ,.;/]+|-)\d+$/.test(text) ? null : ALONE.exec(text);
  return pairIn(alone) ?? byCompass(text) ?? pairIn(AMONG_WORDS.exec(text));
}

/** `geo:0,0` stands for no position. @param {Pin | undefined} pin */
const isOnEarth = (pin) =>
  pin !== undefined &&
  Math.abs(pin.lat) <= 90 &&
  Math.abs(pin.lng) <= 180 &&
  (pin.lat !== 0 || pin.lng !== 0);

/** @param {string} typed @returns {PlaceReading} */
export function readPlace(typed) {
  const text = plainText(typed.replaceAll('º', '°'))
    .replaceAll('٫', '.')
    .replace(/[،؛]/g, ',')
    .replace(/[−–—]/g, '-')
    // A phone's keyboard puts a space after a sign, and after the comma in a link.
    .replace(/(\d, ?-) (?=\d)/g, '$1')
    .replace(/((?:geo:|[?&]\w+=)-?[\d.]+,) /gi, '$1');
  const links = text.match(LINK) ?? [];
  const found = [...links.map(inLink), inWords(text.replace(LINK, ' ').trim())].find(isOnEarth);
  if (!found) return { code: links.some((link) => SHORTENED.test(link)) ? 'short_link' : 'bad_place' };

  const pin = { lat: rounded(found.lat), lng: rounded(found.lng) };
  const swapped = { lat: pin.lng, lng: pin.lat };
  if (isAroundMorocco(swapped)) return { code: 'swapped_place', swapped };
  const signed = { lat: pin.lat, lng: -pin.lng };
  return pin.lng > 0 && isAroundMorocco(signed) ? { code: 'bad_place', signed } : { value: pin };
}

/** `readPlace` reads the result back. @param {Pin} pin */
export const formatPin = ({ lat, lng }) =>
  [lat, lng].map((degrees) => degrees.toFixed(6).replace(/0{1,2}$/, '')).join(', ');

/** The digits of a postal code, or of its start. @param {string} typed */
export const postalDigits = (typed) => /^\d{1,5}$/.exec(plainText(typed).replace(/[ .-]/g, ''))?.[0];

/** Whether text that holds no position is worth looking up as a town or a postal code. @param {string} typed */
export const mayBeTown = (typed) =>
  /^\d[\d ]*$/.test(plainText(typed))
    ? postalDigits(typed) !== undefined
    : /\p{Letter}/u.test(typed) && !/[/°=]|geo:|\d[.,]\d/.test(plainText(typed));
