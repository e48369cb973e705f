import { SERVER_TIME_HEADER } from '@satlight/core/time';
import { create } from 'axios';

import { backend } from './backend';
import { REQUEST_TIMEOUT_MS, RequestError } from './requestError';

const client = create({ baseURL: backend.apiUrl, timeout: REQUEST_TIMEOUT_MS });

let serverAheadMs = 0;

/** The time by the server's clock, as of its last reply. The device's own may be wrong. */
export const toServerTime = (deviceMs) => deviceMs + serverAheadMs;

client.interceptors.response.use((response) => {
  const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
  if (serverMs) serverAheadMs = serverMs - Date.now();
  return response;
});

/** The full address of a path on our server, for pictures and streams. */
export const serverUrl = (path) => client.getUri({ url: path });

/**
 * Calls the server once and returns the reply as `schema` reads it, or throws a RequestError. It
 * does not say who is asking: `signedRequest` does.
 */
export async function request(path, { method, body, schema, headers, signal } = {}) {
  const { data } = await client
    .request({ url: path, method, data: body, headers, signal })
    .catch(({ response }) => {
      throw new RequestError({ ...response?.data?.error, status: response?.status });
    });

  if (!schema) return undefined;
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new RequestError({ code: 'bad_reply', message: 'The reply was unreadable. Try again.' });
}
