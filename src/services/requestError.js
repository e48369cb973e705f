import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 10_000;

/** A failed call to the server. `message` is fit to show; `status` is absent with no reply. */
export class RequestError extends Error {
  constructor({
    code = 'unreachable',
    message = 'Check your connection and try again.',
    status,
  } = {}) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** Holds a call that has no time-out of its own, such as Firebase's, to the app's. */
export const withTimeout = (promise) =>
  pTimeout(Promise.resolve(promise), {
    milliseconds: REQUEST_TIMEOUT_MS,
    message: new RequestError(),
  });
