import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';

import { authPersistence } from './authPersistence';
import { backend } from './backend';

let services;

/** Firebase's `auth` and `db`, started on first use so that they do not slow the launch. */
export function firebase() {
  if (!services) {
    const app = initializeApp(backend.firebaseConfig);
    services = {
      auth: initializeAuth(app, { persistence: authPersistence }),
      db: getFirestore(app),
    };
    backend.connectAuth?.(services.auth);
    backend.connectFirestore?.(services.db);
  }
  return services;
}
