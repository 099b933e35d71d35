// What the tests of couriers share.
import { line, signUp } from './client.js';
import { until } from './until.js';

/** Cheaper than `hireCourier`, since it opens no second session. */
export async function addCourier(owner, fields) {
  const courier = await signUp(owner.url, { displayName: 'Youssef', locale: 'en', ...fields });
  await courier.join(owner);
  return courier;
}

/** An owner with a product at 20.00, and one courier. `send` dispatches one unit to them, or to `to`. */
export async function shopWithCourier({ newOwner }, fields) {
  const owner = await newOwner({ locale: 'en', ...fields });
  const [product, courier] = [await owner.addProduct({ stock: 1000 }), await addCourier(owner, fields)];
  const send = (upTo, { to = courier, ...more } = {}) =>
    owner.dispatch([line(product)], to, { upTo, ...more });
  const setActive = (active, { id } = courier) => owner.patch(`/couriers/${id}`, { active });
  const listed = async ({ id } = courier) => (await owner.all('/couriers')).find((one) => one.id === id);
  return { owner, product, courier, send, setActive, listed };
}

export const idsOf = (rows) => rows.map(({ id }) => id);

/** Gives each user a phone, whose token is their id. */
export async function givePhones(...users) {
  for (const user of users) await user.must('PUT', '/device', { token: user.id, platform: 'android' });
}

/** Waits until every push has been sent or dropped. */
export const outboxEmptied = (outside) =>
  until(async () => (await outside.query('SELECT 1 FROM pushes')).length === 0);
