import { LOOPBACK } from '../setup/ports.js';

/** Where the parts of a running local backend answer. */
export function addressesOf({ projectId, ports }) {
  const origin = (name) => `http://${LOOPBACK}:${ports[name]}`;
  return {
    apiUrl: `${origin('functions')}/${projectId}/us-central1/api`,
    authUrl: origin('auth'),
    firestoreUrl: origin('firestore'),
    simulatorUrl: origin('simulator'),
  };
}
