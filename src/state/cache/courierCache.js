import { couriersChanged } from '../news';
import { api } from '../requests/api';

/** @param {import('../effects').On} on */
export function courierEffects(on) {
  on({
    actionCreator: couriersChanged,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Couriers', 'Invite'])),
  });
}
