import Papa from 'papaparse';
import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_REFS } from '../../ledger/transaction.js';
import { TYPE_TITLES } from '../exports.js';
import { ImportProblem } from '../problems.js';

const unescaped = (text = '') => text.replace(/^'/, '');

function pairIn(text) {
  const [, sats, feeSats, date, time = null] = /^pair (\d+) (\d+) (\S+) ?(\S+)?$/.exec(text) ?? [];
  return date ? [Number(sats), Number(feeSats), date, time] : null;
}

export const satlight = {
  name: 'Satlight',
  own: true,
  needs: 'date kind amount price plan',
  columns: {
    date: 'date',
    time: 'time',
    kind: 'type',
    amount: 'btc',
    price: 'price',
    fee: /^(?:network )?fee(?: \(?(btc)\)?)?$/,
    feeAsset: 'currency',
    currency: 'currency',
    note: 'note',
    plan: 'satlight plan',
    label: 'label',
    place: 'place',
    placeKind: 'place kind',
    toPlace: 'to place',
    toPlaceKind: 'to place kind',
    half: 'imported as',
    summary: 'imported from',
  },
  words: Object.fromEntries(
    Object.entries(TYPE_TITLES).map(([type, title]) => [type, new RegExp(`^${title}$`, 'i')]),
  ),
  amend: ({ note, place, toPlace, label, plan, half, summary = '' }) => ({
    note: unescaped(note),
    place: unescaped(place),
    toPlace: unescaped(toPlace),
    asStored: {
      dcaPlanId: plan || null,
      label: unescaped(label).slice(0, MAX_NAME_LENGTH) || null,
      half: /^(deposit|withdrawal)$/.test(half) ? half : null,
      pair: pairIn(half),
      refs: (summary.match(/\w{1,12}/g) ?? []).slice(0, MAX_REFS),
    },
  }),
};

const TWO_SIDED = 'date sent sentAsset received receivedAsset';
const SHARED = { fee: 'fee amount', feeAsset: 'fee currency', status: 'status' };
const ignoredIf = (flag) => /^(true|yes|1)$/i.test(flag) && { status: 'cancelled' };

/** Koinly writes its own id after a name, as in `BTC;1`. */
const withoutIds = (row) =>
  Object.fromEntries(
    ['sentAsset', 'receivedAsset', 'currency', 'place', 'toPlace'].map((field) => [
      field,
      row[field]?.split(';')[0],
    ]),
  );

/** Its import template, its transaction report and its bulk export. */
const koinly = {
  name: 'Koinly',
  needs: TWO_SIDED,
  columns: {
    date: ['date', 'date (utc)', 'koinly date'],
    tag: ['tag', 'label'],
    sent: ['sent amount', 'from amount'],
    sentAsset: ['sent currency', 'from currency'],
    received: ['received amount', 'to amount'],
    receivedAsset: ['received currency', 'to currency'],
    ...SHARED,
    value: [/^net value \(?(\w{3})\)?$/, 'net value (read-only)', 'net worth amount'],
    currency: ['value currency (read-only)', 'net worth currency'],
    place: ['sending wallet', 'from wallet (read-only)'],
    toPlace: ['receiving wallet', 'to wallet (read-only)'],
    deleted: 'deleted',
    note: 'description',
  },
  words: { internal: /^(to|from) pool$|^(un)?stake$/ },
  amend: (row) => ({
    ...withoutIds(row),
    fees: row.fees.map(({ amount, asset }) => ({ amount, asset: asset?.split(';')[0] })),
    ...ignoredIf(row.deleted),
  }),
};

/** Its export, and its import template, which Swan's list of trades follows too. */
const coinTracker = {
  name: 'CoinTracker',
  needs: TWO_SIDED,
  columns: {
    id: 'transaction id',
    date: 'date',
    kind: 'type',
    tag: /^(?:received |sent )?tag$/,
    sent: 'sent quantity',
    sentAsset: 'sent currency',
    received: 'received quantity',
    receivedAsset: 'received currency',
    ...SHARED,
    value: /^received cost basis \(?(\w{3})\)?$/,
    place: 'sent wallet',
    toPlace: 'received wallet',
    ignored: 'ignored',
    note: /^(?:received|sent) comment$/,
  },
  dateOrder: 'monthFirst',
  // A wallet's name goes on with its coin or its address.
  amend: ({ place, toPlace, ignored }) => {
    const [from, to] = [place, toPlace].map((name) => name?.split(/ - | \w+ Wallet$| \.\.\./)[0]);
    return { place: from, toPlace: to, ...ignoredIf(ignored) };
  },
};

const coinMarketCap = {
  name: 'CoinMarketCap',
  localTime: true,
  needs: 'date asset kind amount value',
  columns: {
    date: /^date\b/,
    asset: 'token',
    kind: 'type',
    price: /^price \(?(\w{3})\)?$/,
    amount: 'amount',
    value: /^total value \(?(\w{3})\)?$/,
    fee: 'fee',
    feeAsset: 'fee currency',
    note: 'notes',
  },
};

const ghostfolio = {
  name: 'Ghostfolio',
  needs: 'date asset kind amount price source',
  columns: {
    id: 'id',
    date: 'date',
    asset: ['symbol', 'code'],
    source: 'data source',
    kind: ['type', 'action'],
    amount: 'quantity',
    price: ['unit price', 'price'],
    fee: 'fee',
    feeAsset: 'currency',
    currency: 'currency',
    place: 'account',
    note: ['comment', 'note'],
  },
  // These are amounts of money, whatever asset they name.
  words: { internal: /^(dividend|interest|fee|liability|item)$/ },
  // At Yahoo, a bare BTC is a fund's shares.
  amend: ({ asset, source }) => /^btc yahoo$/i.test(`${asset} ${source}`) && { asset: 'ETF' },
};

export const TRACKERS = [koinly, coinTracker, coinMarketCap, ghostfolio];

const ghostfolioFile = z.object({
  accounts: z.array(z.object({ id: z.string(), name: z.string() })).catch([]),
  activities: z.array(z.looseObject({ date: z.string() })),
});

const GHOSTFOLIO_COLUMNS =
  'id date symbol dataSource type quantity unitPrice fee currency account comment'.split(' ');

/** Ghostfolio exports JSON, which becomes the table above. Undefined for a file that is not JSON. */
export function ghostfolioAsCsv(text) {
  if (!/^\s*\{/.test(text)) return undefined;
  try {
    const { accounts, activities } = ghostfolioFile.parse(JSON.parse(text.trim()));
    const rows = activities.map((activity) => ({
      ...activity,
      // It keeps days, and the time is only that of their start.
      date: activity.date.slice(0, 10),
      account: accounts.find(({ id }) => id === activity.accountId)?.name,
    }));
    return Papa.unparse({ fields: GHOSTFOLIO_COLUMNS, data: rows });
  } catch {
    throw new ImportProblem('not CSV', 'This isn’t a CSV file or an export from Ghostfolio.');
  }
}
