import { deleteField, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { firebase } from './firebase';
import { withTimeout } from './requestError';

const userDocument = (uid) => doc(firebase().db, 'users', uid);

export const savePushToken = ({ uid, token }) =>
  withTimeout(setDoc(userDocument(uid), { pushToken: token }, { merge: true }));

/** Leaves alone a token that another of the user's devices has saved since. */
export async function removePushToken({ uid, token }) {
  const saved = await withTimeout(getDoc(userDocument(uid)));
  if (saved.get('pushToken') !== token) return;
  await withTimeout(updateDoc(saved.ref, { pushToken: deleteField() }));
}
