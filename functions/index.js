import { onRequest } from 'firebase-functions/https';

import { app } from './src/app.js';
import { guardDeployment } from './src/localSettings.js';

guardDeployment(process.env);

export const api = onRequest(
  // CORS is set in the app, because the emulator ignores the list given here.
  { cors: false, memory: '512MiB', timeoutSeconds: 120, maxInstances: 20 },
  app,
);
