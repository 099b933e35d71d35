// Times as the channel writes them.
import { parseInstant } from '../../utils/time.js';
import { timeNow } from '../time.js';

/** SQLite's own time functions write UTC with a space and no zone. @param {string} time */
export const asIso = (time) => time.replace(/^(\S+) (?=\d)/, '$1T').replace(/(T[\d:.]+)$/, '$1Z');

/** The time of something that has happened, so never later than now. Null if it is no time. @param {string} written */
export function pastChannelTime(written) {
  const [time, now] = [parseInstant(asIso(written)), timeNow()];
  return time !== null && time > now ? now : time;
}
