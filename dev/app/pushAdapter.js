import { postJson } from '../fakes/postJson';
import { host, ports } from './localServers';

const COLLECT_URL = `http://${host}:${ports.simulator}/fake-push/collect`;
const POLL_MS = 1000;

// A real token can change too, and two windows must not collect each other's alerts.
const token = `fake-push-token-${Math.random().toString(36).slice(2)}`;

export const pushAdapter = {
  requestPermission: async () => true,
  getToken: async () => token,

  onMessage(listener) {
    const timer = setInterval(async () => {
      for (const message of await postJson(COLLECT_URL, { token }).catch(() => []))
        listener(message);
    }, POLL_MS);
    return () => clearInterval(timer);
  },
};
