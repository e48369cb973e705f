import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { checkAlerts } from './src/alerts/check.js';
import { app } from './src/app.js';
import { guardDeployment } from './src/localSettings.js';

guardDeployment(process.env);

// Kept in Secret Manager, and given to the functions as environment variables. Add your adapters'
// keys here. The emulator would ask Google for them, so it reads its own environment instead.
const secrets = process.env.FUNCTIONS_EMULATOR ? [] : ['DIGEST_KEY', 'MODEL_API_KEY'];

export const api = onRequest(
  // CORS is set in the app, because the emulator ignores the list given here.
  { cors: false, memory: '512MiB', timeoutSeconds: 120, maxInstances: 20, secrets },
  app,
);

export const alertChecks = onSchedule(
  { schedule: '* * * * *', memory: '512MiB', timeoutSeconds: 120, maxInstances: 2, secrets },
  checkAlerts,
);
