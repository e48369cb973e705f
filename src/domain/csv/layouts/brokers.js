import { UNNAMED_WALLET } from '../../ledger/places.js';
import { isBlank, isNegative, isNonZero } from '../cells.js';

const cashApp = {
  name: 'Cash App',
  kind: 'service',
  localTime: true,
  needs: 'date kind value amount',
  columns: {
    id: 'transaction id',
    date: 'date',
    kind: 'transaction type',
    currency: 'currency',
    value: 'amount',
    fee: 'fee',
    feeAsset: 'currency',
    price: 'asset price',
    asset: 'asset type',
    amount: 'asset amount',
    status: 'status',
  },
  words: { buy: /round ?up/ },
  amend: ({ kind, asset, value }) => ({
    asset: asset || (/bitcoin/i.test(kind) ? 'BTC' : 'USD'),
    ...(/p2p/i.test(kind) && { kind: isNegative(value) ? 'Spent' : 'Received' }),
  }),
};

const STRIKE = { name: 'Strike', kind: 'service', signed: true };

const strike = {
  ...STRIKE,
  needs: 'date kind total amount',
  columns: {
    id: ['reference', 'transaction id'],
    date: [/^date (?:& |and )?time \(?utc\)?$/, 'time (utc)'],
    kind: 'transaction type',
    status: 'status',
    total: /^amount (?!btc)(\w{3,4})$/,
    fee: /^fee (\w{3,4})$/,
    amount: 'amount btc',
    price: ['btc price', 'exchange rate'],
    note: ['note', 'description'],
  },
  words: { internal: /collateral/ },
  // A target order has one row when it is placed, with no BTC, and one when it fills, with no money.
  amend: ({ kind, amount, total }) => ({
    total: isNonZero(total) ? total : '',
    ...(/purchase|sale/i.test(kind) && isBlank(amount) && { status: 'pending' }),
  }),
};

const strikeUntil2024 = {
  ...STRIKE,
  needs: 'date sent sentAsset received receivedAsset',
  columns: {
    id: 'transaction id',
    date: /^(?:completed|initiated) date \(?utc\)?$/,
    time: /^(?:completed|initiated) time \(?utc\)?$/,
    kind: 'transaction type',
    status: 'state',
    sent: 'amount 1',
    sentAsset: 'currency 1',
    sentFee: 'fee 1',
    received: 'amount 2',
    receivedAsset: 'currency 2',
    fee: 'fee 2',
    note: 'description',
  },
  moneyAfterFee: ['in', 'out'],
  // Its balance has a second Currency 1, which is filled when the amount is not.
  amend: ({ sent, sentFee, sentAsset, received, fee, receivedAsset }) => ({
    sent: sent || '0',
    received: received || '0',
    fees: [
      { amount: sentFee, asset: sentAsset },
      { amount: fee, asset: receivedAsset },
    ],
  }),
};

/** Its short file has Koinly's first seven columns, but gives a sell's money after the fee. */
const river = {
  name: 'River',
  kind: 'service',
  needs: 'date sent sentAsset received receivedAsset tag',
  lacks: /^(net (worth|value)|label|description|tx ?hash)/,
  columns: {
    date: 'date',
    kind: 'transaction type',
    tag: 'tag',
    sent: 'sent amount',
    sentAsset: 'sent currency',
    received: 'received amount',
    receivedAsset: 'received currency',
    fee: 'fee amount',
    feeAsset: 'fee currency',
    price: 'bitcoin price amount',
    currency: 'bitcoin price currency',
  },
  moneyAfterFee: ['out'],
};

const swanTransfers = {
  name: 'Swan',
  kind: 'tradesOnly',
  needs: 'date kind amount',
  columns: {
    id: 'transaction id',
    date: 'date',
    kind: 'event',
    status: 'status',
    value: ['transaction usd', 'usd'],
    fee: /^fee (usd)$/,
    amount: 'unit count',
    asset: 'asset type',
    price: 'btc price',
  },
  implied: { currency: 'USD' },
  words: { internal: /^(monthly|prepaid) fee$/ },
};

const swanWithdrawals = {
  name: 'Swan',
  kind: 'service',
  needs: 'date amount automatic',
  columns: {
    id: 'transaction id',
    date: 'executed at',
    status: 'status',
    amount: 'bitcoin amount',
    automatic: 'automatic',
  },
  implied: { kind: 'Withdrawal' },
};

const robinhoodOrders = {
  name: 'Robinhood',
  kind: 'tradesOnly',
  needs: 'date asset kind amount value',
  columns: {
    id: 'uuid',
    date: 'time entered',
    asset: 'symbol',
    kind: 'side',
    amount: 'quantity',
    unfilled: 'leaves quantity',
    status: 'state',
    price: 'average price',
    value: 'notional',
  },
  implied: { currency: 'USD' },
  dateOrder: 'monthFirst',
  // Part of an order can fill before the rest is cancelled.
  amend: ({ amount, unfilled, value }) =>
    isNonZero(value) && isNonZero(unfilled) && { amount: [amount, `-${unfilled}`], status: '' },
};

const robinhoodTransfers = {
  name: 'Robinhood',
  kind: 'service',
  needs: 'date asset kind amount',
  columns: {
    id: 'id',
    date: 'created at',
    asset: 'currency code',
    kind: 'transfer type',
    amount: 'amount',
    fee: 'network fee',
    value: /^(usd) amount at request$/,
    status: 'state',
  },
};

const payPal = {
  name: 'PayPal',
  kind: 'service',
  needs: 'date sent sentAsset received receivedAsset',
  columns: {
    date: 'datetime',
    kind: 'transaction type',
    received: 'asset in (quantity)',
    receivedAsset: 'asset in (currency)',
    sent: 'asset out (quantity)',
    sentAsset: 'asset out (currency)',
    fee: 'transaction fee (quantity)',
    feeAsset: 'transaction fee (currency)',
    value: /^market value \(?(\w{3})\)?$/,
  },
};

/** The currency is written in each cell. */
const revolut = {
  name: 'Revolut',
  kind: 'service',
  localTime: true,
  needs: 'asset kind amount price value fee date',
  lacks: /currency/,
  columns: {
    asset: 'symbol',
    kind: 'type',
    amount: 'quantity',
    price: 'price',
    value: 'value',
    fee: 'fees',
    date: 'date',
  },
  words: { internal: /^(un)?stake$|^(send|receive|transfer).* revolut x$/ },
};

const revolutStatement = {
  name: 'Revolut',
  kind: 'service',
  localTime: true,
  needs: 'kind date amount asset value currency',
  columns: {
    kind: 'type',
    date: 'started date',
    amount: 'amount',
    asset: 'currency',
    value: ['fiat amount', /^fiat amount \(?ex/],
    fee: 'fee',
    feeAsset: 'base currency',
    currency: 'base currency',
    status: 'state',
  },
  signed: true,
  words: { trade: /^exchange$/, spend: /^card payment$/ },
};

const cryptoCom = {
  name: 'Crypto.com',
  kind: 'service',
  needs: 'date kind sent sentAsset received receivedAsset',
  columns: {
    date: 'timestamp (utc)',
    kind: 'transaction kind',
    sent: 'amount',
    sentAsset: 'currency',
    received: 'to amount',
    receivedAsset: 'to currency',
    value: 'native amount',
    currency: 'native currency',
  },
  signed: true,
  words: {
    reward: /interest|reward|reimbursement|admin wallet|referral/,
    internal: /earn program|lock\b|supercharger|dpos (un)?staking/,
    deposit: /^(crypto to exchange|exchange to crypto) transfer$/,
    gift: /^crypto transfer$/,
    spend: /^crypto payment/,
    sell: /^card top up$/,
  },
};

const bitvavo = {
  name: 'Bitvavo',
  kind: 'service',
  localTime: true,
  needs: 'date kind asset amount total',
  columns: {
    id: 'transaction id',
    date: 'date',
    time: 'time',
    kind: 'type',
    asset: 'currency',
    amount: 'amount',
    price: ['quote price', /^price \(?(\w{3})\)?$/],
    total: [/^received\W+paid amount$/, /^(\w{3}) received\W+paid$/],
    currency: [/^received\W+paid currency$/, 'quote currency'],
    fee: 'fee amount',
    feeAsset: 'fee currency',
    status: 'status',
  },
  signed: true,
  btcAfterFee: ['out'],
  words: { reward: /staking|affiliate|distribution|campaign/ },
};

const bitpanda = {
  name: 'Bitpanda',
  kind: 'service',
  localTime: true,
  needs: 'date kind way asset amount total',
  columns: {
    id: ['transaction id', 'id'],
    date: ['timestamp', 'created at'],
    kind: ['transaction type', 'type'],
    way: /^in.out$/,
    total: 'amount fiat',
    currency: 'fiat',
    amount: 'amount asset',
    asset: 'asset',
    assetClass: 'asset class',
    fee: 'fee',
    feeAsset: 'fee asset',
    status: 'status',
  },
  btcAfterFee: ['in'],
  words: { internal: /^transfer ?\((un)?stake\)$/ },
  // Its plain transfers are rewards, or coins passed between its users.
  amend: ({ kind, way, assetClass = 'crypto' }) => ({
    ...(!/^crypto/i.test(assetClass) && { asset: assetClass }),
    ...(/^transfer$/i.test(kind) && { kind: /^in/i.test(way) ? 'Deposit' : 'Withdrawal' }),
  }),
};

/** Relai keeps no coins: it delivers each buy to the user's own wallet. */
const relai = {
  name: 'Relai',
  kind: 'wallet',
  place: UNNAMED_WALLET,
  needs: 'date kind amount value currency',
  columns: {
    id: 'operation id',
    date: 'date',
    kind: 'transaction type',
    amount: 'btc amount',
    price: 'btc price',
    value: /^fiat amount \(?excl/,
    currency: 'fiat currency',
    fee: 'fee',
    feeAsset: 'fee currency',
  },
};

/** Newer files leave out the money side of a trade, and come in French too. */
const shakepay = {
  name: 'Shakepay',
  kind: 'service',
  needs: 'date sent sentAsset received receivedAsset',
  columns: {
    date: 'date',
    kind: ['transaction type', 'type'],
    sent: ['amount debited', 'montant débité'],
    sentAsset: ['debit currency', 'asset debited', 'actif débité'],
    received: ['amount credited', 'montant crédité'],
    receivedAsset: ['credit currency', 'asset credited', 'actif crédité'],
    value: ['market value', 'valeur du marché'],
    currency: ['market value currency', 'devise de valeur du marché'],
    cost: ['book cost', 'coût comptable'],
    price: ['spot rate', 'taux au comptant'],
    rate: [/^buy\W+sell rate$/, /^taux d.achat/],
  },
  implied: { currency: 'CAD' },
  words: { reward: /^shak|^other$|^remises? en/, withdrawal: /^envoi$/, spend: /^peer transfer$/ },
  amend({ kind, cost, rate }) {
    if (/^(buy|achat)$/i.test(kind) && isNonZero(cost)) return { value: cost };
    return /^(sell|vente)$/i.test(kind) && isNonZero(rate) && { value: '', price: rate };
  },
};

export const BROKERS = [
  cashApp,
  strike,
  strikeUntil2024,
  river,
  swanTransfers,
  swanWithdrawals,
  robinhoodOrders,
  robinhoodTransfers,
  payPal,
  revolut,
  revolutStatement,
  cryptoCom,
  bitvavo,
  bitpanda,
  relai,
  shakepay,
];
