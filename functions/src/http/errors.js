import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const OUTAGE_CODES = [
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.ABORTED,
  GrpcStatus.INTERNAL,
  GrpcStatus.UNAVAILABLE,
  'app/network-error',
  'app/network-timeout',
  'auth/internal-error',
];

/** A refusal whose message is written for the user. */
export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const notFound = (what) => new ApiError(404, 'not_found', `There is no such ${what}.`);

/** Firestore or Firebase Authentication is failing or out of reach. */
export const outage = () =>
  new ApiError(503, 'unavailable', 'Satlight can’t reach its data just now. Try again shortly.');

function asApiError(error, req) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError(400, 'bad_request', 'That path is malformed.');
  // The body stays out of the log: it can hold a user's question.
  logger.error('Request failed', { method: req.method, path: req.path, stack: error.stack });
  if (OUTAGE_CODES.includes(error.code)) return outage();
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again shortly.');
}

export function sendError(error, req, res) {
  // A handler that ends after its deadline finds the 503 already sent.
  if (error.code === 'ERR_HTTP_HEADERS_SENT' && res.locals.deadline?.aborted) return;
  const { status, code, message } = asApiError(error, req);
  if (res.headersSent) return res.end();
  res.status(status).set('Cache-Control', 'no-store').json({ error: { code, message } });
}
