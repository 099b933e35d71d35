import { LIMITS } from '../../../utils/limits.js';
import { serverUrl } from '../../platform/serverUrl';

/** @import { Words } from '../../i18n/useWords' */

/** On the courier's phone, such an address would lead to that phone. */
const THIS_DEVICE = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/;

/** @param {Words} words @param {number} leftMs */
export function timeLeftText({ t }, leftMs) {
  const total = Math.min(Math.ceil(leftMs / 60_000), LIMITS.inviteHours * 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('invite.minutesLeft', { minutes });
  return minutes === 0 ? t('invite.hoursLeft', { hours }) : t('invite.timeLeft', { hours, minutes });
}

/**
 * The code and the address have lines of their own, with no mark of direction to spoil a copy or a link.
 * @param {Words} words
 * @param {string} store Its name.
 * @param {import('../../../utils/types.js').Invite} invite
 */
export const inviteMessage = ({ t, format }, store, { code, expiresAt }) =>
  [
    t('invite.message', { store }),
    code,
    t('invite.messageUntil', { time: format.dateTime(expiresAt) }),
    ...(THIS_DEVICE.test(serverUrl) ? [t('invite.messageAsk')] : [t('invite.messageOpen'), serverUrl]),
  ].join('\n');
