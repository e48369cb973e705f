import { Router } from 'express';
import { z } from 'zod';

import { SERVER_ADAPTER_FILE } from './serverAdapter.js';

/** Takes the place of a mail and an SMS service, and prints what they would have delivered. */
export function createOutbox({ log }) {
  let messages = [];
  let outcome = 'ok';

  const routes = Router().post('/fake-outbox/:channel', ({ params: { channel }, body }, res) => {
    if (outcome === 'hang') return;
    if (outcome === 'fail') return res.json({ refusal: 'undeliverable' });
    const [code] = body.text.match(/\d+/);
    messages.push({ channel, code, ...body });
    log(`Sign-in code for ${body.to}: ${code}`);
    res.json({});
  });

  return {
    routes,
    env: { MAIL_ADAPTER: SERVER_ADAPTER_FILE, SMS_ADAPTER: SERVER_ADAPTER_FILE },
    controls: {
      outbox: {
        about: 'List the mail and text messages sent so far, with their codes.',
        run: () => messages,
      },
      setOutbox: {
        about: 'Have mail and text messages go out, fail, or get no answer.',
        args: { outcome: z.enum(['ok', 'fail', 'hang']) },
        run: (given) => (outcome = given.outcome),
      },
    },
    reset() {
      messages = [];
      outcome = 'ok';
    },
  };
}
