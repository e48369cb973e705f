import { ApiError } from '../http/errors.js';

/** Passes on what a feed has saved, or refuses the request if it has never had anything. */
export function required(saved, what) {
  if (saved) return saved;
  throw new ApiError(503, 'unavailable', `Satlight could not get ${what} yet. Try again shortly.`);
}
