import { unpackPage } from '../../src/domain/saved/pages.js';

const ONBOARDED = {
  level: 'beginner',
  currency: 'USD',
  theme: 'system',
  userId: null,
  onboarded: true,
};

// Where the Firebase SDK keeps its session, under the key that dev/app/backend.js gives it.
const SESSION_KEY = 'firebase:authUser:emulator-demo:[DEFAULT]';

export const sliceKey = (name) => `satlight:demo:state:${name}`;

// An expired token has the SDK fetch a new one, whatever the page's clock says.
const sessionOf = ({ uid, token, refreshToken }) => ({
  uid,
  isAnonymous: true,
  emailVerified: false,
  stsTokenManager: { accessToken: token, refreshToken, expirationTime: 1 },
});

/** Playwright's storage state with these slices saved. A slice given as null has no row. */
export function storageState(origin, state = {}, user) {
  const settings = state.settings === null ? null : { ...ONBOARDED, ...state.settings };
  const rows = Object.entries({ ...state, settings })
    .filter(([, slice]) => slice !== null)
    .map(([name, slice]) => [
      sliceKey(name),
      { _persist: { version: 1, rehydrated: true }, ...slice },
    ]);
  if (user) rows.push([SESSION_KEY, sessionOf(user)]);
  const localStorage = rows.map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

const readRow = (page, key) => page.evaluate((key) => JSON.parse(localStorage.getItem(key)), key);

/** What the next launch would read for a slice, from its row or from the pages that the row lists. */
export async function savedSlice(page, name) {
  const rows = await page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => !key.includes(':cache:'))),
  );
  const row = JSON.parse(rows[sliceKey(name)] ?? null);
  const pages = row?._pages?.map((id) => unpackPage(rows[`satlight:demo:page:${id}`]));
  return pages ? JSON.parse(pages.join('')) : row;
}

/** The uid of the page's account, if it has made one. */
export const uidOf = async (page) => (await readRow(page, SESSION_KEY))?.uid;

// redux-persist takes one timer turn for each changed slice before it writes them.
const TURNS_TO_SAVE = 16;

/** Starts the app again, on `path` or where it is, once the changes made so far are written. */
export async function restart(page, path) {
  await page.evaluate(async (turns) => {
    for (let turn = 0; turn < turns; turn++) await new Promise((resolve) => setTimeout(resolve, 1));
  }, TURNS_TO_SAVE);
  await (path ? page.goto(path) : page.reload());
}
