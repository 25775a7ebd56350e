import { setTimeout as delay } from 'node:timers/promises';
import axios from 'axios';
import { io } from 'socket.io-client';

const WAIT_TIMEOUT_MS = 15_000;
const POLLING_INTERVAL_MS = 20;

/** Creates an axios instance that resolves for every status. */
export function createHttpClient(serverUrl, getAccessToken) {
  const client = axios.create({ baseURL: serverUrl, validateStatus: null, proxy: false });
  if (getAccessToken) {
    client.interceptors.request.use(async request => {
      request.headers.Authorization = `Bearer ${await getAccessToken()}`;
      return request;
    });
  }
  return client;
}

export async function getAccount(member) {
  return (await member.http.get('/me')).data;
}

/** Follows `nextCursor` from `firstCursor` or the first page, and concatenates each `listKey`. */
export async function getAllPages(member, path, listKey, firstCursor) {
  const rows = [];
  let cursor = firstCursor;
  do {
    const { data } = await member.http.get(path, { params: { cursor } });
    rows.push(...data[listKey]);
    cursor = data.nextCursor;
  } while (cursor);
  return rows;
}

/** Creates a socket for `member`, so that a test can attach listeners before it connects. */
export function createSocket(server, member) {
  return io(server.url, {
    auth: async sendAuth => sendAuth({ token: await member.getAccessToken() }),
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
}

/** Resolves to a connected socket for `member`. Closing the server closes it. */
export function connectSocket(server, member) {
  const socket = createSocket(server, member);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves to the payload of the next `eventName` on `socket`. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No ${eventName} event within ${WAIT_TIMEOUT_MS} ms`)),
      WAIT_TIMEOUT_MS,
    );
    socket.once(eventName, payload => {
      clearTimeout(timer);
      resolve(payload);
    });
  });
}

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLLING_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
}
