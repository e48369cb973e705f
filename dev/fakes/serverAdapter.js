// Loaded inside each emulator worker as the mail, SMS, push and receipt adapters.
import { fileURLToPath } from 'node:url';

import { postJson } from './postJson.js';

export const SERVER_ADAPTER_FILE = fileURLToPath(import.meta.url);

const call = (path, body) => postJson(`${process.env.SIMULATOR_URL}/${path}`, body);

export const sendMail = (message) => call('fake-outbox/mail', message);

export const sendSms = (message) => call('fake-outbox/sms', message);

export const sendPush = (message) => call('fake-push/send', message);

export async function verifyReceipt(receipt) {
  const purchase = await call('fake-store/verify', { receipt });
  return purchase && { purchaseId: purchase.id, expiresAt: new Date(purchase.endsAt) };
}
