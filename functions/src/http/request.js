import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { defineSettings } from '../settings.js';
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

const settings = defineSettings({ PROXY_HOPS: z.coerce.number().int().min(1).default(1) });

/**
 * The network address to count a caller's requests against. Callers can write X-Forwarded-For
 * themselves, so only the entry that our own proxy added is trusted. Locally there is none.
 */
export function callerAddress(req) {
  const entry = req.get('X-Forwarded-For')?.split(',').at(-settings().PROXY_HOPS)?.trim();
  if (!entry || !ipaddr.isValid(entry)) return 'unknown';
  const address = ipaddr.process(entry);
  // One IPv6 subscriber is given a whole /64, and can use any address in it.
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
