import { LIMITS } from '../limits.js';
import { plainText } from '../text.js';

/** No two of these look alike. 0, O, Q, 1, I and L are all left out. */
export const INVITE_CHARACTERS = '23456789ACDEFHJKMNPRTUWXY';

/** Letters that no code holds, and the character that each is mistaken for. @type {Record<string, string>} */
const MISREAD = { B: '8', G: '6', S: '5', V: 'U', Z: '2' };

const CODE = `[${INVITE_CHARACTERS}]{${LIMITS.inviteLength}}\\b`;
const AFTER_A_COLON = new RegExp(`: ?(${CODE})`, 'g');
const ANYWHERE = new RegExp(`\\b(${CODE})`, 'g');

/**
 * A code as it is stored, however it was typed. A pasted message gives the one code that follows a colon, or the
 * one that it holds: a store's name can look like a code too.
 * Other text is only tidied, and its length shows that it is no code.
 * @param {string} typed
 */
export function readInviteCode(typed) {
  const text = plainText(typed);
  for (const pattern of [AFTER_A_COLON, ANYWHERE]) {
    const [code, other] = new Set(Array.from(text.matchAll(pattern), (match) => match[1]));
    if (code && !other) return code;
  }
  return text
    .toUpperCase()
    .replace(/[ .\-\u2010-\u2014]/g, '')
    .replace(/[A-Z]/g, (letter) => MISREAD[letter] ?? letter);
}
