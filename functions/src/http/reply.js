import { SERVER_TIME_HEADER } from '@satlight/core/time';
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { now } from '../clock.js';

const GZIP_FROM_BYTES = 1024;
/** The app gives up after 10 seconds without a line. */
const PING_MS = 4000;

const encodings = new WeakMap();

function encode(value) {
  if (!encodings.has(value)) {
    const plain = Buffer.from(JSON.stringify(value));
    encodings.set(value, {
      plain,
      gzipped: plain.length >= GZIP_FROM_BYTES ? gzipSync(plain) : null,
      etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    });
  }
  return encodings.get(value);
}

/**
 * Sends an object as JSON with an ETag, or a 304 if the caller already has it. The same object is
 * serialised and compressed only once, so it must not change after it is first sent.
 */
export function sendJson(req, res, value, { personal = false } = {}) {
  const { plain, gzipped, etag } = encode(value);
  const headers = {
    'Cache-Control': personal ? 'no-store' : 'no-cache',
    ETag: etag,
    [SERVER_TIME_HEADER]: now(),
  };
  if (gzipped) res.appendHeader('Vary', 'Accept-Encoding');
  if (req.headers['if-none-match']?.includes(etag)) return res.writeHead(304, headers).end();

  const body = gzipped && req.acceptsEncodings('gzip') ? gzipped : plain;
  if (body === gzipped) headers['Content-Encoding'] = 'gzip';
  headers['Content-Type'] = 'application/json; charset=utf-8';
  headers['Content-Length'] = body.length;
  return res.writeHead(200, headers).end(body);
}

/** Runs `write(send)`, where `send` puts one JSON object on a line of the reply, then ends it. */
export async function streamLines(res, write) {
  let pings;
  function send(line) {
    if (!pings) {
      res.set({
        'Content-Type': 'application/x-ndjson; charset=utf-8',
        'Cache-Control': 'no-store, no-transform',
      });
      pings = setInterval(() => send({ type: 'ping' }), PING_MS);
    }
    pings.refresh();
    res.write(`${JSON.stringify(line)}\n`);
  }

  try {
    await write(send);
  } finally {
    clearInterval(pings);
  }
  res.end();
}
