import * as logger from 'firebase-functions/logger';

/** A refusal whose message is written for the user. Any other error is reported as a 500. */
export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const notFound = (what) => new ApiError(404, 'not_found', `There is no such ${what}.`);

function asApiError(error, req) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError(400, 'bad_request', 'That path is malformed.');
  // The body stays out of the log: it can hold a user's question.
  logger.error('Request failed', { method: req.method, path: req.path, stack: error.stack });
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again shortly.');
}

export function sendError(error, req, res) {
  const { status, code, message } = asApiError(error, req);
  if (res.headersSent) return res.end();
  res.status(status).set('Cache-Control', 'no-store').json({ error: { code, message } });
}
