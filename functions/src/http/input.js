import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 256 * 1024;

/** Returns the value as the schema reads it, or refuses the request with the first fault. */
export function checked(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError(400, 'bad_request', path.length ? `${path.join('.')}: ${message}` : message);
}

export function limitBodySize(req, _res, next) {
  if (req.rawBody?.length > MAX_BODY_BYTES) {
    throw new ApiError(413, 'too_large', `A request can be at most ${MAX_BODY_BYTES / 1024} KB.`);
  }
  next();
}
