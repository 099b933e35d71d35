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
