import { isoTime } from '@satlight/core/time';
import { Router } from 'express';
import { z } from 'zod';

import { SERVER_ADAPTER_FILE } from './serverAdapter.js';
import { createSubscription } from './subscription.js';

const PLANS = [
  { id: 'yearly', title: 'Yearly', price: 39.99, currency: 'USD', months: 12 },
  { id: 'monthly', title: 'Monthly', price: 4.99, currency: 'USD', months: 1 },
];

const managementPage = ({ premium }) => `<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<title>Test billing</title>
<body style="font-family: sans-serif; margin: 2rem"><h1>Test billing</h1>
${premium ? '<form method="post"><button>End the subscription now</button></form>' : '<p>You have no subscription.</p>'}`;

/** Takes the place of an app store. Every device is the same customer, so any can restore. */
export function createStore(options) {
  const subscription = createSubscription(options);
  let outcome = 'ok';

  function entitlement() {
    const purchase = subscription.current();
    if (!purchase) return { premium: false, expiresAt: null };
    const { renews, endsAt, receipt } = purchase;
    return { premium: renews, expiresAt: isoTime(endsAt), receipt };
  }

  function purchase({ body }, res) {
    const plan = PLANS.find(({ id }) => id === body.planId);
    if (outcome === 'cancel') return res.json({ refusal: 'cancelled' });
    if (outcome === 'fail' || !plan) return res.json({ refusal: 'declined' });
    if (!entitlement().premium) subscription.start(plan);
    res.json({ result: entitlement() });
  }

  function verify({ body }, res) {
    const held = subscription.current();
    res.json({ result: held?.receipt === body.receipt ? held : null });
  }

  const routes = Router()
    .use((_req, res, next) => {
      if (outcome === 'down') res.json({ refusal: 'down' });
      else if (outcome !== 'hang') next();
    })
    .post('/plans', (_req, res) => res.json({ result: PLANS }))
    .post('/entitlement', (_req, res) => res.json({ result: entitlement() }))
    .post('/purchase', purchase)
    .post('/verify', verify)
    .all('/manage', (req, res) => {
      if (req.method === 'POST' && entitlement().premium) subscription.expire();
      res.send(managementPage(entitlement()));
    });

  return {
    routes: Router().use('/fake-store', routes),
    env: { RECEIPT_ADAPTER: SERVER_ADAPTER_FILE },
    controls: {
      setStore: {
        about: 'Have purchases succeed, be cancelled or fail, or the whole store go down or hang.',
        args: { outcome: z.enum(['ok', 'cancel', 'fail', 'down', 'hang']) },
        run: (given) => (outcome = given.outcome),
      },
      renewSubscription: { about: 'Add a period to the subscription.', run: subscription.renew },
      expireSubscription: { about: 'End the subscription now.', run: subscription.expire },
    },
    reset() {
      outcome = 'ok';
      subscription.forget();
    },
  };
}
