/** A source asked for fewer calls. `retryAfterMs` is for how long, if it said. */
export class RateLimitError extends Error {
  constructor(retryAfterMs) {
    super('Rate limited');
    this.retryAfterMs = retryAfterMs;
  }
}
