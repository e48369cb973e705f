import { createRequire } from 'node:module';
import path from 'node:path';

import { FUNCTIONS_DIR } from '../setup/paths.js';
import { LOOPBACK } from '../setup/ports.js';

// The server's own copy of the SDK, because a Timestamp from another copy would be refused.
const requireAsServer = createRequire(path.join(FUNCTIONS_DIR, 'package.json'));

/** The settings that point the Admin SDK at a local backend. */
export const adminEnvironment = ({ projectId, ports }) => ({
  GCLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});

/** Points this process's Admin SDK at a local backend, and returns a client that skips the rules. */
export function connectFirestore({ projectId, ports }) {
  Object.assign(process.env, adminEnvironment({ projectId, ports }));
  const { Firestore } = requireAsServer('firebase-admin/firestore');
  return new Firestore({ projectId });
}
