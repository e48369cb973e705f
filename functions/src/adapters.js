import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';

import { defineSettings } from './settings.js';

const SETTING_NAMES = {
  clock: 'CLOCK_ADAPTER',
  mail: 'MAIL_ADAPTER',
  sms: 'SMS_ADAPTER',
  push: 'PUSH_ADAPTER',
  receipts: 'RECEIPT_ADAPTER',
};

const settings = defineSettings(
  Object.fromEntries(Object.values(SETTING_NAMES).map((name) => [name, z.string().optional()])),
);

/** The modules that the operator named, by role. A role with no module is absent. */
export const adapters = {};

let loading;

export function loadAdapters() {
  loading ??= Promise.all(
    Object.entries(SETTING_NAMES).map(async ([role, name]) => {
      const file = settings()[name];
      if (file) adapters[role] = await import(pathToFileURL(path.resolve(file)));
    }),
  );
  return loading;
}
