import axios from 'axios';
import debounce from 'lodash/debounce';
import pLimit from 'p-limit';
import { failureOf } from '../../../utils/failure.js';
import { correctClock } from '../../platform/clock';
import { uploadPhoto } from '../../platform/photoFiles';
import { serverUrl } from '../../platform/serverUrl';

/** @import { Failure } from '../../../utils/failure.js' */

/**
 * @typedef {object} Request
 * @property {string} url
 * @property {string} [method]
 * @property {object} [params]
 * @property {object} [data]
 * @property {string} [idempotencyKey]
 * @property {{ uri: string, onProgress: (fraction: number) => void }} [photo]
 */

/**
 * @template Data
 * @typedef {{ data: Data, error?: undefined } | { data?: undefined, error: Failure }} Result
 */

const TIMEOUT_MS = 12_000;
const UPLOAD_STALL_MS = 30_000;

/** Photos that share a weak link would each seem to have stalled. */
const oneAtATime = pLimit(1);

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
      // 100% means that the system holds the last bytes. They go on moving, with no more reports.
      if (fraction < 1) watchdog();
      else watchdog.cancel();
      onProgress(fraction);
    },
  }).finally(watchdog.cancel);
}

/**
 * @param {Request} request
 * @param {Record<string, string>} headers
 * @returns {Promise<Parameters<typeof failureOf>[0]>}
 */
async function exchange({ url: path, method, params, data, photo }, headers) {
  const url = `${serverUrl}/api${path}`;
  if (photo) return oneAtATime(upload, url, headers, photo);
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
 * Sends one request, and never throws.
 * @param {Request} request
 * @param {string} [token]
 * @returns {Promise<Result<any>>}
 */
export async function send(request, token) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(request.idempotencyKey && { 'Idempotency-Key': request.idempotencyKey }),
  };
  const reply = await exchange(request, headers).catch(() => ({ status: 0, data: null }));
  const { status, data } = reply;
  if (status === 204) return { data: null };
  if (status >= 200 && status < 300 && typeof data === 'object') return { data };
  return { error: failureOf(reply) };
}
