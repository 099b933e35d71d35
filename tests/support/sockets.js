import keyBy from 'lodash/keyBy.js';
import WebSocket from 'ws';
import { until } from './until.js';

/** An event socket that a test can write to or stop reading, once the server has let it in. */
export async function openRawSocket({ url, token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/events`);
  const types = [];
  const raw = { socket, closeCode: undefined, count: (type) => types.filter((one) => one === type).length };
  socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', token })));
  socket.on('message', (message) => types.push(JSON.parse(message).type));
  socket.on('close', (code) => (raw.closeCode = code));
  socket.on('error', () => {});
  await until(() => raw.count('ready') > 0);
  return raw;
}

/** The products and orders, by id, that a device would hold if it had nothing but a socket's events. */
export function heardBy({ events }) {
  const [products, orders] = [{}, {}];
  for (const event of events) {
    if (event.order) orders[event.order.id] = event.order;
    Object.assign(products, keyBy(event.products, 'id'));
    for (const id of event.deletedIds ?? []) delete products[id];
  }
  return { products, orders };
}
