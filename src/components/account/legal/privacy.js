import { DEVICE_KEPT_DAYS } from '@satlight/core/schemas/account';
import { MAX_THREAD_MESSAGES } from '@satlight/core/schemas/assistant';

import { REPORT_KEPT_DAYS } from '@/domain/assistant/reports';

export const PRIVACY = {
  title: 'Privacy',
  summary: 'Your portfolio stays on this device. Satlight has no adverts and no tracking.',
  sections: [
    {
      icon: 'phone-portrait',
      heading: 'What stays on this device',
      paragraphs: [
        'Your transactions, daily plans, dashboards, course progress, saved stories and the files that you import are never uploaded, even when you sign in. A backup or an export goes only where you send it.',
      ],
    },
    {
      icon: 'stats-chart',
      heading: 'When you read prices, news and lessons',
      paragraphs: [
        'Satlight’s server runs on Google’s Firebase. Like any server, it sees and logs your network address and what you ask for, such as a course, a news search or a currency’s rates. With Premium, a request for a course or a holder also carries your account’s id.',
        'A story opens its publisher’s own website, which sees your visit. In the phone app, each story starts with no cookies.',
      ],
    },
    {
      icon: 'sparkles',
      heading: 'When you ask the assistant',
      paragraphs: [
        `The server gets the chat’s last ${MAX_THREAD_MESSAGES} messages, your level, currency and time zone, and the screen that you asked about. It counts your messages and stores none of their text.`,
        'If answers come from an AI model and not from Satlight’s built-in engine, the chat and those details also go to the company that runs the model.',
        `If you report an answer, that question and answer are kept for ${REPORT_KEPT_DAYS} days so that they can be checked. Reading aloud uses your device’s own speech service.`,
      ],
    },
    {
      icon: 'notifications',
      heading: 'When you set an alert',
      paragraphs: [
        `The server keeps your alerts and their inbox, since it must watch while the app is closed. They belong to this device, and your other devices never see them. They expire if the app doesn’t ask for them for ${DEVICE_KEPT_DAYS} days.`,
        'With notifications on, an alert’s words also pass through the service that delivers them.',
      ],
    },
    {
      icon: 'person',
      heading: 'Your account',
      paragraphs: [
        'The first time you ask, buy, set an alert or turn on notifications, Satlight makes an anonymous account: a random id with no name. From then on the app checks that account for Premium whenever you open it.',
        'If you sign in, your email address or phone number is stored with the account, and is passed to the service that delivers your code. With notifications on, the server also holds this device’s push token.',
      ],
    },
    {
      icon: 'diamond',
      heading: 'When you subscribe',
      paragraphs: [
        'The store takes the payment, and Satlight never sees your card. The server keeps the store’s receipt and the date that Premium runs to.',
      ],
    },
    {
      icon: 'trash',
      heading: 'Deleting your data',
      paragraphs: [
        '“Delete my data” in Settings erases this device’s data, its alerts, and your account with its records. If you have signed out, it asks you to sign in so that it can delete that account too. Your other devices are signed out, and keep their own data.',
        'Counts that guard against abuse are stored under scrambled ids, and expire within a few days. A receipt that another account also uses stays with that account.',
      ],
    },
  ],
};
