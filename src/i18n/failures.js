/** @import { FieldError } from '../../utils/errorCodes.js' */
/** @import { Failure } from '../../utils/failure.js' */
/** @import { Words } from './useWords' */

/** @param {Words} words @param {FieldError} error @param {boolean} [isAmount] Its limit is in centimes. */
export const fieldErrorText = ({ t, format }, { code, limit = 0 }, isAmount) =>
  t(`field.${code}`, { limit: isAmount ? format.money(limit) : format.whole(limit) });

/** Why a request failed, in the owner's language. @param {Words} words @param {Failure} failure */
export function failureText({ t, format }, failure) {
  switch (failure.code) {
    case 'invalid_transition':
      return t('failure.invalid_transition', { status: t(`status.${failure.details.status}`) });
    case 'stock_changed':
      return t('failure.stock_changed', { stock: format.whole(failure.details.stock) });
    case 'price_changed':
      return t('failure.price_changed', { total: format.money(failure.details.total) });
    default:
      return t(`failure.${failure.code}`);
  }
}
