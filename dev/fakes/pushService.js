import { Router } from 'express';
import { z } from 'zod';

/** Holds each push message until an app with notifications on collects it. */
export function createPushService() {
  const waiting = [];
  const collect = () => waiting.splice(0);

  return {
    routes: Router().post('/fake-push/collect', (_req, res) => res.json({ result: collect() })),
    controls: {
      sendPush: {
        about: 'Fire a push message, whose banner opens a screen such as /news.',
        args: {
          title: z.string(),
          body: z.string().optional(),
          screen: z.string().optional(),
        },
        run(message) {
          waiting.push(message);
        },
      },
    },
    reset: collect,
  };
}
