import { withIdentity } from './identity';
import { callServer } from './server';

export { serverUrl } from './server';

/** Takes `callServer`'s options. Only a `personal` request says who is asking. */
export const request = (path, { personal, ...options } = {}) =>
  personal
    ? withIdentity((headers) => callServer(path, { ...options, headers }))
    : callServer(path, options);
