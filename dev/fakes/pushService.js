import { Router } from 'express';
import { z } from 'zod';

import { SERVER_ADAPTER_FILE } from './serverAdapter.js';

/** Holds each push message until its app collects it. One with no token goes to any app. */
export function createPushService({ log }) {
  const waiting = new Set();
  let sent = [];
  let outcome = 'ok';

  function send({ body: message }, res) {
    if (outcome !== 'fail') {
      waiting.add(message);
      sent.push(message);
      log(`Push: ${message.title}`);
    }
    res.json(outcome === 'ok' ? {} : { refusal: outcome });
  }

  function collect({ body }, res) {
    const result = [...waiting].filter(({ token }) => !token || token === body.token);
    for (const message of result) waiting.delete(message);
    res.json({ result });
  }

  return {
    routes: Router().post('/fake-push/send', send).post('/fake-push/collect', collect),
    env: { PUSH_ADAPTER: SERVER_ADAPTER_FILE },
    controls: {
      sendPush: {
        about: 'Fire a push message, whose banner opens a screen such as /news.',
        args: {
          title: z.string(),
          body: z.string().optional(),
          screen: z.string().optional(),
        },
        run: (message) => void waiting.add(message),
      },
      pushes: { about: 'List the push messages that the server has sent.', run: () => sent },
      setPush: {
        about: "Have the server's push messages go out, fail, or go out but seem to have failed.",
        args: { outcome: z.enum(['ok', 'fail', 'unconfirmed']) },
        run: (given) => (outcome = given.outcome),
      },
    },
    reset() {
      waiting.clear();
      sent = [];
      outcome = 'ok';
    },
  };
}
