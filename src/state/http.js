import axios from 'axios';
import debounce from 'lodash/debounce';
import { ERROR_STATUS } from '../../utils/errorCodes.js';
import { correctClock, serverNow } from '../platform/clock';
import { uploadPhoto } from '../platform/photoFiles';
import { serverUrl } from '../platform/serverUrl';
import { answered, synced, unanswered } from './connection';
import { signedOut } from './session';

/** @import { Failure } from '../../utils/failure.js' */

/**
 * @typedef {object} Request
 * @property {string} url
 * @property {string} [method]
 * @property {object} [params]
 * @property {object} [data]
 * @property {string} [idempotencyKey]
 * @property {{ uri: string, onProgress: (fraction: number) => void }} [photo]
 */

const TIMEOUT_MS = 12_000;
const UPLOAD_STALL_MS = 30_000;

/**
 * An upload may take long on a weak link, so it times out only when it stops moving.
 * @param {string} url
 * @param {Record<string, string>} headers
 * @param {NonNullable<Request['photo']>} photo
 */
function upload(url, headers, { uri, onProgress }) {
  const stalled = new AbortController();
  const watchdog = debounce(() => stalled.abort(), UPLOAD_STALL_MS);
  watchdog();
  return uploadPhoto(uri, {
    url,
    headers,
    signal: stalled.signal,
    onProgress(fraction) {
      watchdog();
      onProgress(fraction);
    },
  }).finally(watchdog.cancel);
}

/**
 * @param {Request} request
 * @param {Record<string, string>} headers
 * @returns {Promise<{ status: number, data: any }>}
 */
async function exchange({ url: path, method, params, data, photo }, headers) {
  const url = `${serverUrl}/api${path}`;
  if (photo) return upload(url, headers, photo);
  const reply = await axios({
    url,
    method,
    params,
    data,
    headers,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  correctClock(reply.headers.date);
  return reply;
}

/**
 * Sends one request, and never throws. A page from a proxy or a Wi-Fi portal is not a reply from the server.
 * @param {Request} request
 * @param {string | undefined} token
 * @returns {Promise<{ data: unknown, error?: undefined } | { data?: undefined, error: Failure }>}
 */
export async function send(request, token) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(request.idempotencyKey && { 'Idempotency-Key': request.idempotencyKey }),
  };
  const { status, data } = await exchange(request, headers).catch(() => ({ status: 0, data: null }));
  if (status === 204) return { data: null };
  if (status >= 200 && status < 300 && typeof data === 'object') return { data };
  if (Object.hasOwn(ERROR_STATUS, data?.code)) return { error: { code: data.code, details: data.details } };
  return { error: { code: status === 413 ? 'too_large' : 'offline' } };
}

/** @type {import('@reduxjs/toolkit/query').BaseQueryFn<Request, unknown, Failure>} */
export async function baseQuery(request, { dispatch, getState, type }) {
  const state = /** @type {() => { session: ReturnType<typeof import('./session').session.reducer> }} */ (
    getState
  );
  const token = state().session.account?.token;
  const result = await send(request, token);

  // A late reply to an earlier session says nothing about this one.
  if (!token || token !== state().session.account?.token) return result;
  dispatch(result.error?.code === 'offline' ? unanswered() : answered());
  if (result.error?.code === 'unauthorized') dispatch(signedOut({ expired: true }));
  if (!result.error && type === 'query') dispatch(synced(serverNow()));
  return result;
}
