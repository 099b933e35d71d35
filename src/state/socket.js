import debounce from 'lodash/debounce';
import { SOCKET_PING_MS } from '../../utils/errorCodes.js';
import { serverUrl } from '../platform/serverUrl';

// Android's WebSocket never notices a dead link by itself, so silence is met in three steps.
const PING_AFTER_MS = 5_000;
const DOUBT_AFTER_MS = PING_AFTER_MS + 3_000;
const GIVE_UP_AFTER_MS = SOCKET_PING_MS + 10_000;

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 10_000;

/**
 * Keeps one socket to the server's events open, until `close`.
 * @param {string} token
 * @param {object} handlers
 * @param {(event: import('../../utils/types.js').LiveEvent) => void} handlers.onEvent
 * @param {() => void} handlers.onSilence Called when a ping goes unanswered.
 * @param {() => void} handlers.onLost Called each time the link breaks or cannot be made.
 */
export function openSocket(token, { onEvent, onSilence, onLost }) {
  /** @type {WebSocket | undefined} */
  let socket;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;
  let retryMs = FIRST_RETRY_MS;

  /** @param {object} message */
  const say = (message) => socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(message));

  const alarms = [
    debounce(() => say({ type: 'ping' }), PING_AFTER_MS),
    debounce(onSilence, DOUBT_AFTER_MS),
    debounce(lose, GIVE_UP_AFTER_MS),
  ];
  const expectWord = () => alarms.forEach((alarm) => alarm());

  function close() {
    clearTimeout(retry);
    for (const alarm of alarms) alarm.cancel();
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
    socket.onopen = () => say({ type: 'auth', token });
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
