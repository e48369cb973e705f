import { isBlank } from '../cells.js';

const ledgerLive = {
  name: 'Ledger Live',
  kind: 'wallet',
  place: 'Ledger',
  needs: 'date asset kind amount',
  columns: {
    id: 'operation hash',
    date: 'operation date',
    status: 'status',
    asset: 'currency ticker',
    kind: 'operation type',
    amount: 'operation amount',
    fee: 'operation fees',
    feeAsset: 'currency ticker',
    value: 'countervalue at operation date',
    currency: 'countervalue ticker',
  },
  btcAfterFee: ['in', 'out'],
};

/** A payment to oneself, or a coinjoin, costs only its fee. */
const trezorSuite = {
  name: 'Trezor Suite',
  kind: 'wallet',
  place: 'Trezor',
  needs: 'id date kind amount asset',
  columns: {
    id: 'transaction id',
    date: 'timestamp',
    kind: 'type',
    amount: 'amount',
    asset: 'amount unit',
    fee: 'fee',
    feeAsset: 'fee unit',
    value: /^fiat \(?(\w{3})\)?$/,
    note: 'label',
  },
  btcAfterFee: ['in'],
  words: { fee: /^joint$/ },
  amend: ({ kind }) => /^(self|failed)$/i.test(kind) && { amount: '' },
};

/** Only its addresses show which coin an early export is of. */
const earlyTrezorSuite = {
  ...trezorSuite,
  localTime: true,
  needs: 'id date kind amount address',
  columns: {
    id: 'transaction id',
    date: 'date & time',
    kind: 'type',
    address: 'addresses',
    fee: 'fee',
    amount: 'total',
  },
  amend(row) {
    const asset = /^(1|3|bc1)/.test(row.address) ? 'BTC' : 'other';
    return { asset, fees: [{ amount: row.fee, asset }], ...trezorSuite.amend(row) };
  },
};

const sparrow = {
  name: 'Sparrow',
  kind: 'wallet',
  needs: 'id date amount balance',
  columns: {
    id: 'txid',
    date: ['date (utc)', 'date'],
    note: 'label',
    amount: /^value(?: \(?(btc|sats)\)?)?$/,
    balance: /^balance\b/,
    fee: /^fee(?: \(?(btc|sats)\)?)?$/,
    value: /^value \(?(?!btc)(\w{3})\)?$/,
  },
  implied: { asset: 'BTC' },
  signed: true,
  btcOrSats: true,
  btcAfterFee: ['in', 'out'],
  amend: ({ date }) => /^unconfirmed$/i.test(date) && { status: date },
};

/** Its values in money name no currency, so they are left out. */
const electrum = {
  name: 'Electrum',
  kind: 'wallet',
  localTime: true,
  needs: 'id date amount note',
  columns: {
    id: /^(?:oc )?transaction hash$|^ln payment hash$/,
    date: 'timestamp',
    note: 'label',
    confirmations: 'confirmations',
    amount: ['amount chain bc', 'value'],
    lightning: 'amount lightning bc',
    fee: [/^network fee (satoshi)$/, 'network fee bc', 'fee'],
  },
  signed: true,
  btcAfterFee: ['in', 'out'],
  // Opening a channel moves coins from the one amount to the other.
  amend: ({ amount, lightning, confirmations, date }) => ({
    amount: [amount, lightning].filter((text) => !isBlank(text)),
    status:
      !/\d/.test(date) || (confirmations === '0' && !/[1-9]/.test(lightning)) ? 'unconfirmed' : '',
  }),
};

export const WALLETS = [ledgerLive, trezorSuite, earlyTrezorSuite, sparrow, electrum];
