import { ACCOUNTS_PER_RECEIPT, OFFLINE_TRUST_DAYS, TIERS } from '@satlight/core/tiers';

export const TERMS = {
  title: 'Terms',
  summary: 'Satlight is for learning and keeping records. It isn’t financial advice.',
  sections: [
    {
      icon: 'school',
      heading: 'Education, not advice',
      paragraphs: [
        'Nothing in Satlight is financial, legal or tax advice, or a suggestion to buy or sell. Bitcoin’s price can fall sharply, and you can lose what you put in.',
        'Satlight never buys, sells or holds bitcoin, and never asks for a recovery phrase or a private key.',
      ],
    },
    {
      icon: 'pulse',
      heading: 'Figures and answers can be wrong',
      paragraphs: [
        'Market data comes from public sources, and can be late, missing or mistaken. So can the assistant’s answers. Check anything that matters before you act on it.',
      ],
    },
    {
      icon: 'diamond',
      heading: 'Premium',
      paragraphs: [
        'The store charges the price shown, and renews the subscription until you cancel it there. Refunds follow the store’s rules. Deleting your data or the app doesn’t cancel it.',
        `One subscription serves the last ${ACCOUNTS_PER_RECEIPT} accounts to buy or restore it, and they share its ${TIERS.premium.messagesPerDay} messages a day. Offline, Premium keeps working for ${OFFLINE_TRUST_DAYS} days.`,
        'If Premium ends, whatever is over the free limits is locked. Nothing is deleted.',
      ],
    },
    {
      icon: 'download',
      heading: 'Your records',
      paragraphs: [
        'This device holds the only copy of your portfolio and progress, so they can’t be recovered if it is lost. Back up to a file from Settings.',
      ],
    },
    {
      icon: 'hand-left',
      heading: 'Fair use',
      paragraphs: [
        'Satlight is for your own use. Don’t resell its lessons or data, work round its limits or overload its server. Stories, logos and market data belong to their owners.',
      ],
    },
  ],
};
