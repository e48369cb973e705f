import { accountsOn } from './accounts.js';
import { portfolioOn } from './portfolioPage.js';

/** What a user does and sees on the Paywall, in Settings and while signing in. */
export function accountOn(page, backend) {
  const app = portfolioOn(page);
  const { button, press, fill, sees } = app;

  async function enterCode(sentTo) {
    await sees('Enter your code');
    await fill({ Code: await accountsOn(backend).codeFor(sentTo) });
  }

  return {
    ...app,
    enterCode,
    seesTier: (name) => button(`Manage subscription ${name}`).waitFor(),

    async openSettings() {
      await press('Menu');
      await press(/^Settings/);
    },

    async subscribe() {
      await press('Manage subscription Free');
      await press(/^Subscribe for/);
    },

    async signIn(email) {
      await press(/Sign in/);
      await fill({ 'Email address': email });
      await press('Send code');
      await enterCode(email);
      await sees(`Signed in as ${email}`);
    },

    async signOut(email) {
      await press(`Sign out ${email}`);
      await press('Sign out');
      await sees(/^Signed out/);
    },

    async deleteData() {
      await press('Delete my data');
      await press('Delete everything');
    },
  };
}
