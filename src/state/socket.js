import debounce from 'lodash/debounce';
import { SOCKET_PING_MS } from '../../utils/errorCodes.js';
import { serverUrl } from '../platform/serverUrl';

/** Android's WebSocket never notices a dead link by itself. */
const SILENCE_MS = SOCKET_PING_MS + 10_000;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 10_000;

/**
 * Keeps one socket to the server's events open, until `close`.
 * @param {string} token
 * @param {object} handlers
 * @param {(event: import('../../utils/types.js').LiveEvent) => void} handlers.onEvent
 * @param {() => void} handlers.onLost Called each time the link breaks or cannot be made.
 */
export function openSocket(token, { onEvent, onLost }) {
  /** @type {WebSocket | undefined} */
  let socket;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;
  let retryMs = FIRST_RETRY_MS;
  const expectWord = debounce(lose, SILENCE_MS);

  function close() {
    clearTimeout(retry);
    expectWord.cancel();
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  }

  function lose() {
    close();
    retry = setTimeout(connect, retryMs);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
    onLost();
  }

  function connect() {
    close();
    expectWord();
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = ({ data }) => {
      retryMs = FIRST_RETRY_MS;
      expectWord();
      onEvent(JSON.parse(data));
    };
    // An error is always followed by a close.
    socket.onerror = () => {};
    socket.onclose = lose;
  }

  connect();
  return { close, reconnect: connect };
}
