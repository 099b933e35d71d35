import axios from 'axios';
import attempt from 'lodash/attempt';
import debounce from 'lodash/debounce';
import pLimit from 'p-limit';
import { failureOf } from '../../../utils/failure.js';
import { correctClock } from '../../platform/clock';
import { uploadPhoto } from '../../platform/photos/photoFiles';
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
 * @property {Download} [download] The reply is a file, given as an ArrayBuffer.
 */

/** @typedef {{ type: string, signal: AbortSignal, onProgress: (bytes: number) => void }} Download */

/**
 * @template Data
 * @typedef {{ data: Data, error?: undefined } | { data?: undefined, error: Failure }} Result
 */

const TIMEOUT_MS = 12_000;
const STALL_MS = 30_000;
/** A proxy may gather a whole file before it passes any of it on. */
const FIRST_BYTE_MS = 5 * 60_000;

const NO_REPLY = { status: 0, data: null };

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
  const watchdog = debounce(() => stalled.abort(), STALL_MS);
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
 * A download too times out only when it stops moving, once it has begun.
 * @param {import('axios').AxiosRequestConfig} config
 * @param {Download} download
 */
async function fetchFile(config, { type, signal, onProgress }) {
  const ended = new AbortController();
  const end = () => ended.abort();
  signal.addEventListener('abort', end);
  let watchdog = setTimeout(end, FIRST_BYTE_MS);
  const reply = await axios({
    ...config,
    responseType: 'arraybuffer',
    signal: ended.signal,
    onDownloadProgress({ loaded }) {
      clearTimeout(watchdog);
      watchdog = setTimeout(end, STALL_MS);
      onProgress(loaded);
    },
  }).finally(() => clearTimeout(watchdog));
  if (String(reply.headers['content-type']).startsWith(type)) return reply;
  // A Wi-Fi portal's page comes as a success, and must not be saved as the file.
  if (reply.status < 300) return NO_REPLY;
  return { ...reply, data: attempt(() => JSON.parse(new TextDecoder().decode(reply.data))) };
}

/**
 * @param {Request} request
 * @param {Record<string, string>} headers
 * @returns {Promise<Parameters<typeof failureOf>[0]>}
 */
async function exchange({ url: path, method, params, data, photo, download }, headers) {
  const url = `${serverUrl}/api${path}`;
  if (photo) return oneAtATime(upload, url, headers, photo);
  const config = { url, method, params, data, headers, validateStatus: null };
  if (download) return fetchFile(config, download);
  const reply = await axios({ ...config, timeout: TIMEOUT_MS });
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
  const reply = await exchange(request, headers).catch(() => NO_REPLY);
  const { status, data } = reply;
  if (status === 204) return { data: null };
  if (status >= 200 && status < 300 && typeof data === 'object') return { data };
  return { error: failureOf(reply) };
}
