/**
 * @param {import('../../i18n/useWords').Words} words
 * @param {number} total
 * @param {import('../../../utils/types.js').PaymentMethod} paymentMethod
 * @returns {import('@kit/overlays/Confirm').Question}
 */
export const handOverQuestion = ({ t, format }, total, paymentMethod) => ({
  title: t('order.handOverTitle'),
  figure: format.money(total),
  message: t('order.handOverMessage', { payment: t(`order.payment.${paymentMethod}`) }),
  yes: t('order.handOverYes'),
  no: t('common.back'),
});
