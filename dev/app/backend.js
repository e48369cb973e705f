import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { dataSpace, host, ports, projectId } from './localServers';

export const backend = {
  apiUrl: `http://${host}:${ports.functions}/${projectId}/us-central1/api`,
  // Firebase stores the session under this key, which keeps demo and live accounts apart.
  firebaseConfig: { apiKey: `emulator-${dataSpace}`, projectId },
  dataSpace,
  connectAuth: (auth) =>
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
  connectFirestore: (db) => connectFirestoreEmulator(db, host, ports.firestore),
};
