import { postJson } from '../fakes/postJson';
import { host, ports } from './localServers';

const COLLECT_URL = `http://${host}:${ports.simulator}/fake-push/collect`;
const POLL_MS = 1000;

export const pushAdapter = {
  requestPermission: async () => true,
  getToken: async () => 'fake-push-token',

  onMessage(listener) {
    const timer = setInterval(async () => {
      for (const message of await postJson(COLLECT_URL).catch(() => [])) listener(message);
    }, POLL_MS);
    return () => clearInterval(timer);
  },
};
