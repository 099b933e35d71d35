import { plainText } from '../text.js';
import { DAY_MINUTES } from '../time.js';

// A phone's keypad has no colon, so a dot, a comma, a space or nothing at all can stand for it.
const CLOCK = /^(\d{1,2}?) ?(?:(?:[:.,،٫h]|heures?|س) ?)?(?:(\d\d)(?::00)? ?(?:h|mn|min|د)?)?$/;
const HALF_DAY = / ?(?:(a\.?m\.?|ص|صباحا|صباحاً|صباحًا)|p\.?m\.?|م|مساء|مساءً)$/;

/**
 * Reads a time of day as people type it, in minutes since midnight. 24:00 is 0.
 * @param {string} typed
 * @returns {import('../numbers.js').Reading}
 */
export function parseTime(typed) {
  const text = plainText(typed).toLowerCase();
  if (text === '') return { code: 'required' };

  const half = HALF_DAY.exec(text);
  const clock = CLOCK.exec(text.replace(HALF_DAY, ''));
  if (!clock) return { code: 'bad_time' };
  const [hour, minute] = [Number(clock[1]), Number(clock[2] ?? 0)];
  if (minute > 59 || hour * 60 + minute > DAY_MINUTES) return { code: 'bad_time' };
  if (!half) return { value: (hour * 60 + minute) % DAY_MINUTES };
  if (hour < 1 || hour > 12) return { code: 'bad_time' };
  return { value: ((hour % 12) + (half[1] ? 0 : 12)) * 60 + minute };
}
