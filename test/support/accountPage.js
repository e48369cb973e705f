import { accountsOn } from './accounts.js';
import { portfolioOn } from './portfolioPage.js';

/** What a user does and sees on the Paywall, in Settings and while signing in. */
export function accountOn(page, backend) {
  const app = portfolioOn(page);
  const { button, press, fill, sees } = app;

  return {
    ...app,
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
      await sees('Enter your code');
      await fill({ Code: await accountsOn(backend).codeFor(email) });
      await sees(`Signed in as ${email}`);
    },

    async deleteData() {
      await press('Delete my data');
      await press('Delete everything');
    },
  };
}
