// Carries the app's requests to the real server, on the simulator. Import it before the app.
import { AxiosError } from 'axios';
import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

// An odd size, so that chunks end in the middle of lines and characters.
const CHUNK_BYTES = 7;

// Each request in flight listens for an error, and a full dashboard makes dozens.
const replies = new EventEmitter().setMaxListeners(Infinity);
let child;

export const server = { reachable: true, requestCount: 0, pending: new Set() };

async function relay({ headers, ...request }) {
  if (!server.reachable) throw new Error('Network Error');
  const id = String((server.requestCount += 1));
  const reply = once(replies, id).finally(() => server.pending.delete(reply));
  server.pending.add(reply);
  child.send({ ...request, id, personal: Boolean(headers.Authorization) });
  return (await reply)[0];
}

async function mockAdapter({ method, url: path, data: body, headers }) {
  const { status, text } = await relay({ method, path, body, headers });
  const response = { status, data: text };
  if (status >= 400) throw Object.assign(new AxiosError(), { response });
  return response;
}

async function mockFetch(path, { method, body, headers }) {
  const { status, text } = await relay({ method, path, body, headers });
  const bytes = [...new TextEncoder().encode(text)];
  const read = async () => ({
    done: bytes.length === 0,
    value: Uint8Array.from(bytes.splice(0, CHUNK_BYTES)),
  });
  return { ok: status === 200, body: { getReader: () => ({ read }) } };
}

jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = (request) => mockAdapter(request);
  return axios;
});
jest.mock('expo/fetch', () => ({ fetch: (...request) => mockFetch(...request) }));
jest.mock('@/services/identity', () => {
  const headers = { Authorization: 'the subscriber' };
  const signedRequest = (path, options) =>
    jest.requireActual('@/services/http').request(path, { ...options, headers });
  return {
    ...jest.requireActual('@/services/identity'),
    currentUser: async () => null,
    isKnownToServer: async () => false,
    withIdentity: (send) => send(headers),
    signedRequest,
    subscriberRequest: signedRequest,
  };
});

beforeAll(async () => {
  child = fork('test/components/support/serverProcess.js', { execArgv: [] })
    .on('message', (message) => replies.emit(message.id, message))
    .on('exit', (code) => code && replies.emit('error', new Error('The backend stopped.')));
  await once(replies, 'ready');
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});
