import { postJson } from '../../dev/fakes/postJson.js';
import { auth } from '../../functions/src/firebase.js';

/** Buying and signing in without the app, and a look at what the server holds. */
export function accountsOn({ request, get, controls, db, authUrl, simulatorUrl }) {
  const codeFor = async (to) => (await controls.outbox()).findLast((sent) => sent.to === to).code;

  const askForCode = (to, { channel = 'mail', ...options } = {}) =>
    request('POST', 'auth/code', { body: { channel, to }, ...options });

  const tryCode = (to, code, { channel = 'mail', ...options } = {}) =>
    request('POST', 'auth/verify', { body: { channel, to, code }, ...options });

  async function signIn(to, options) {
    await askForCode(to, options);
    const { body } = await tryCode(to, (await controls.outbox()).at(-1).code, options);
    const url = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { idToken: token } = await response.json();
    return { token, uid: (await auth().verifyIdToken(token)).uid };
  }

  /** The paths of the documents that mention `text`, in their id or their fields. */
  async function documentsNaming(text) {
    const groups = [...(await db.listCollections()), db.collectionGroup('reports')];
    const snapshots = await Promise.all(groups.map((group) => group.get()));
    return snapshots
      .flatMap(({ docs }) => docs)
      .filter((saved) => `${saved.ref.path} ${JSON.stringify(saved.data())}`.includes(text))
      .map((saved) => saved.ref.path);
  }

  return {
    askForCode,
    codeFor,
    tryCode,
    signIn,
    documentsNaming,
    exists: async (uid) => (await auth().getUsers([{ uid }])).users.length > 0,
    buy: (planId = 'monthly') => postJson(`${simulatorUrl}/fake-store/purchase`, { planId }),
    handIn: ({ token }, receipt) => request('POST', 'entitlement', { token, body: { receipt } }),
    isPremium: async ({ token }) => (await get('entitlement', { token })).body.premium,
  };
}

export const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`;
