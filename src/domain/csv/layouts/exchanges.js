import { assetsOf, isBitcoin, isMoney, isNonZero, unitOf } from '../cells.js';

/** In a statement, a trade's fee is a row of its own. */
const asFee = ({ amount, asset }) => ({ amount: '0', fees: [{ amount, asset }] });

const COINBASE_EXCHANGE = /^(?:converted|bought|sold) [\d.,]+ \w+ (?:to|for) ([\d.,]+) (\w+)/i;

const coinbase = {
  name: 'Coinbase',
  kind: 'service',
  needs: 'date kind asset amount',
  columns: {
    id: 'id',
    date: 'timestamp',
    kind: 'transaction type',
    asset: 'asset',
    amount: 'quantity transacted',
    currency: ['price currency', 'spot price currency'],
    price: /^(?:(\w{3}) )?(?:spot )?price at transaction$/,
    value: /^(?:(\w{3}) )?subtotal$/,
    total: /^(?:(\w{3}) )?total \(?inclusive/,
    fee: /^(?:(\w{3}) )?fees(?: and.or spread)?$/,
    summary: 'notes',
  },
  // A deposit to Coinbase Pro leaves this account.
  words: {
    withdrawal: /^(pro|exchange|prime) deposit$/,
    deposit: /^(pro|exchange|prime) withdrawal$/,
    reward: /^coinbase earn$/,
    spend: /^(admin debit|subscription)$/,
    swapOut: /^convert$|dust$/,
    internal: /^(vault withdrawal|transfer)$|staking transfer$/,
  },
  // A swap is valued in money like any trade. Only its note names the second coin.
  amend({ kind, asset, summary = '' }) {
    if (/^receive$/i.test(kind) && /from coinbase (earn|re)/i.test(summary))
      return { kind: 'Reward' };
    const [, amount, other = /\bon BTC-(\w+)/i.exec(summary)?.[1]] =
      COINBASE_EXCHANGE.exec(summary) ?? [];
    if (isBitcoin(asset)) return other && { pair: `BTC/${other}` };
    const side = /buy/i.test(kind) ? 'Sell' : 'Buy';
    return isBitcoin(other) && { pair: `BTC/${asset}`, kind: side, amount, price: '' };
  },
};

/** Its report until 2018, in which a trade is a row with money beside the coins. */
const coinbaseWallet = {
  name: 'Coinbase',
  kind: 'service',
  localTime: true,
  needs: 'date amount asset total',
  columns: {
    date: 'timestamp',
    amount: 'amount',
    asset: 'currency',
    total: 'transfer total',
    currency: 'transfer total currency',
    fee: 'transfer fee',
    feeAsset: 'transfer fee currency',
  },
  signed: true,
  amend: ({ total }) => isNonZero(total) && { kind: 'Trade' },
};

const coinbaseProFills = {
  name: 'Coinbase Pro',
  kind: 'tradesOnly',
  needs: 'id date pair kind amount total',
  columns: {
    id: 'trade id',
    date: 'created at',
    pair: 'product',
    kind: 'side',
    amount: 'size',
    price: 'price',
    fee: 'fee',
    feeAsset: /^price.fee.total unit$/,
    total: 'total',
  },
  btcAfterFee: ['in', 'out'],
};

const coinbaseProAccount = {
  name: 'Coinbase Pro',
  kind: 'service',
  needs: 'date kind amount asset',
  columns: {
    id: /^(?:trade|transfer) id$/,
    date: 'time',
    kind: 'type',
    amount: 'amount',
    asset: /^amount.balance unit$/,
  },
  signed: true,
  amend: (row) =>
    /^(match|fee)$/i.test(row.kind) && {
      group: `${row.id} ${row.cell('order id')}`,
      ...(/fee/i.test(row.kind) && asFee(row)),
    },
};

const krakenTrades = {
  name: 'Kraken',
  kind: 'tradesOnly',
  needs: 'date pair kind amount',
  columns: {
    id: 'txid',
    date: 'time',
    pair: 'pair',
    kind: 'type',
    amount: 'vol',
    value: 'cost',
    price: 'price',
    fee: 'fee',
    margin: 'margin',
  },
  words: { margin: /^margin$/ },
  amend: ({ margin }) => isNonZero(margin) && { kind: 'margin' },
};

const krakenLedgers = {
  name: 'Kraken',
  kind: 'service',
  needs: 'id date kind asset amount',
  columns: {
    id: 'refid',
    entry: 'txid',
    date: 'time',
    kind: 'type',
    tag: 'subtype',
    asset: 'asset',
    amount: 'amount',
    value: /^amount ?(usd)$/,
    fee: 'fee',
  },
  signed: true,
  knowsBtcFees: true,
  words: {
    internal: /^(spot|staking)(to|from)|allocat|^migration$/,
    reward: /^(staking|earn)$/,
    spend: /^(margin|rollover|adjustment)$/,
  },
  amend({ id, entry, kind, fee, ...row }) {
    // An ending such as `EUR.HOLD` or `XBT.F` names a wallet, not another asset.
    const [asset] = row.asset.split('.');
    const isTrade = entry !== '' && /^(trade|spend|receive|settled)$/i.test(kind);
    // A deposit or withdrawal is listed once more, with no id, while it is pending.
    const status = entry === '' ? 'pending' : '';
    return { asset, status, fees: [{ amount: fee, asset }], group: isTrade && id };
  },
};

const BINANCE_DATE = [/^date ?\(?utc.*$/, 'utc time', 'time', 'date'];

/** Here `25-08-21` starts with the year. */
const withCentury = ({ date }) => ({ date: date.replace(/^\d\d-\d\d-\d\d(?!\d)/, '20$&') });

const binance = ({ columns, ...layout }) => ({
  name: 'Binance',
  kind: 'tradesOnly',
  columns: { date: BINANCE_DATE, status: 'status', ...columns },
  amend: withCentury,
  ...layout,
});

const BINANCE_FILL = /^(buy|sell|fee|transaction .*)$/i;
const BINANCE_EXCHANGE = /convert|otc|(buy|sell) crypto|small assets|auto-invest transaction/i;

const binanceStatement = binance({
  kind: 'service',
  needs: 'date kind asset amount',
  columns: { kind: 'operation', asset: 'coin', amount: 'change' },
  signed: true,
  words: {
    internal:
      /subscri|redemption|(savings|staking) purchase|^transfer (between|in|out|funds)|account transfer|liquid\w* (swap|farming) (add|remove)/,
    margin: /loan|repayment/,
    reward: /distribution|commission|voucher/,
    gift: /^crypto box$/,
  },
  // Only their time joins the rows of a trade.
  amend: (row) => ({
    ...withCentury(row),
    ...(BINANCE_FILL.test(row.kind) && { group: row.date }),
    ...(BINANCE_EXCHANGE.test(row.kind) && { group: `${row.date} ${row.kind}` }),
    ...(/^(transaction )?fee$/i.test(row.kind) && asFee(row)),
  }),
});

const BINANCE_MOVE = { id: 'txid', asset: 'coin', amount: 'amount', address: 'address' };

const binanceFiles = [
  binanceStatement,
  binance({
    needs: 'date pair kind amount value',
    columns: {
      pair: 'pair',
      kind: 'side',
      price: 'price',
      amount: 'executed',
      value: 'amount',
      fee: 'fee',
    },
  }),
  binance({
    needs: 'date pair kind amount value feeAsset',
    columns: {
      pair: ['market', 'pair'],
      kind: 'type',
      price: 'price',
      amount: 'amount',
      value: 'total',
      fee: 'fee',
      feeAsset: 'fee coin',
    },
  }),
  // Buys by card.
  binance({
    needs: 'date method sent received',
    columns: {
      id: 'transaction id',
      method: 'method',
      sent: ['spend amount', 'amount'],
      received: ['receive amount', 'final amount'],
      fee: ['fees', 'fee'],
    },
    moneyAfterFee: ['in', 'out'],
  }),
  // Convert.
  binance({
    needs: 'date inverse sent received',
    columns: { sent: 'sell', received: 'buy', inverse: 'inverse price' },
  }),
  // The old lists of deposits and of withdrawals have one header, so the user is asked which it is.
  binance({
    kind: 'service',
    needs: 'id date asset amount address fee',
    columns: { ...BINANCE_MOVE, fee: 'transaction fee' },
    amend: () => ({ kind: '' }),
  }),
  binance({
    kind: 'service',
    needs: 'id date asset amount address fee',
    columns: { ...BINANCE_MOVE, fee: 'fee' },
    implied: { kind: 'Withdrawal' },
  }),
  binance({
    needs: 'id date asset amount address network',
    columns: { ...BINANCE_MOVE, network: 'network' },
    implied: { kind: 'Deposit' },
  }),
];

/** Each asset has its own columns, and the symbol picks among them. */
const gemini = {
  name: 'Gemini',
  kind: 'service',
  needs: 'date kind pair amount specification',
  columns: {
    id: 'trade id',
    date: 'date',
    time: 'time (utc)',
    kind: 'type',
    tag: 'specification',
    pair: 'symbol',
    amount: ['btc amount btc', 'btc amount'],
    fee: /^(?:trading )?fee \(?(\w+)\)?(?: \1)?$/,
    specification: ['specification', 'btc amount btc'],
  },
  signed: true,
  words: { internal: /^earn (transfer|redemption)/ },
  amend({ pair, cell }) {
    const [, quote] = assetsOf(pair);
    const name = isMoney(quote) ? pair.slice('BTC'.length) : quote;
    return quote && { value: cell(`${name} amount ${name}`) ?? cell(`${name} amount`) };
  },
};

/** Newer files give each unit a column; older ones write it in the cell. */
const bitstamp = {
  name: 'Bitstamp',
  kind: 'service',
  needs: 'date kind tag amount value',
  columns: {
    id: 'id',
    date: 'datetime',
    kind: 'type',
    tag: 'subtype',
    amount: 'amount',
    asset: 'amount currency',
    value: 'value',
    currency: ['value currency', 'rate currency'],
    price: 'rate',
    fee: 'fee',
    feeAsset: 'fee currency',
  },
  words: { internal: /^(sub|inter) account transfer$|^(un)?staked assets$/ },
  amend({ amount, asset = unitOf(amount), value, currency = unitOf(value) }) {
    return { pair: currency ? `${asset}/${currency}` : asset };
  },
};

export const EXCHANGES = [
  coinbase,
  coinbaseWallet,
  coinbaseProFills,
  coinbaseProAccount,
  krakenTrades,
  krakenLedgers,
  gemini,
  bitstamp,
  ...binanceFiles,
];
