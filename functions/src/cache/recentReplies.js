import { now } from '../clock.js';
import { sendJson } from '../http/reply.js';
import { isTrusted, memoryEntry, trust } from './memory.js';

const RECENT_MS = 1000;

function recentReplies() {
  const time = now();
  const entry = memoryEntry('recentReplies');
  if (!isTrusted(entry, time)) {
    entry.saved = new Map();
    trust(entry, time + RECENT_MS);
  }
  return entry.saved;
}

/** Sends a reply that is the same for every caller, and keeps it for up to a second. */
export function sendPublicReply(req, res, value) {
  recentReplies().set(req.url, value);
  sendJson(req, res, value);
}

/**
 * Repeats the public reply that this URL just got, if there is one. Called before the router, since
 * routing a read costs more than answering it.
 */
export function sendRecentReply(req, res) {
  const value = req.method === 'GET' && recentReplies().get(req.url);
  if (value) sendJson(req, res, value);
  return Boolean(value);
}
