import { LIMITS } from '../limits.js';
import { plainText } from '../text.js';

/** No two of these look alike. 0, O, Q, 1, I and L are all left out. */
export const INVITE_CHARACTERS = '23456789ACDEFHJKMNPRTUWXY';

/** Letters that no code holds, and the character that each is mistaken for. @type {Record<string, string>} */
const MISREAD = { B: '8', G: '6', S: '5', V: 'U', Z: '2' };

const CODE_IN_A_MESSAGE = new RegExp(`\\b[${INVITE_CHARACTERS}]{${LIMITS.inviteLength}}\\b`, 'g');

/**
 * A code as it is stored, however it was typed. A pasted message gives the one code that it holds.
 * Other text is only tidied, and its length shows that it is no code.
 * @param {string} typed
 */
export function readInviteCode(typed) {
  const text = plainText(typed);
  const [code, other] = new Set(text.match(CODE_IN_A_MESSAGE));
  if (code && !other) return code;
  return text
    .toUpperCase()
    .replace(/[ .\-\u2010-\u2014]/g, '')
    .replace(/[A-Z]/g, (letter) => MISREAD[letter] ?? letter);
}
