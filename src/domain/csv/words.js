import { ImportProblem, quoted } from './problems.js';

/**
 * What a row's own word for itself can mean: the transaction that it becomes when its coins come
 * `in` or go `out`, and the `usual` way for a file that shows neither.
 */
const DEPOSIT = { type: 'receive', half: 'deposit' };
const WITHDRAWAL = { type: 'transfer', half: 'withdrawal' };
const TRADE = { in: { type: 'buy' }, out: { type: 'sell' } };
const SWAP = { in: { type: 'swapIn' }, out: { type: 'swapOut' } };
const GIFT = { in: { type: 'receive', label: 'gift' }, out: { type: 'give' } };
const income = (label) => ({ in: { type: 'receive', label }, out: { type: 'spend' } });

export const MEANINGS = {
  trade: TRADE,
  buy: { ...TRADE, usual: 'in' },
  sell: { ...TRADE, usual: 'out' },
  swap: SWAP,
  swapIn: { ...SWAP, usual: 'in' },
  swapOut: { ...SWAP, usual: 'out' },
  deposit: { in: DEPOSIT, out: WITHDRAWAL, usual: 'in' },
  withdrawal: { in: DEPOSIT, out: WITHDRAWAL, usual: 'out' },
  transfer: { out: { type: 'transfer' }, usual: 'out' },
  receive: { ...income(null), usual: 'in' },
  reward: { ...income('reward'), usual: 'in' },
  mining: { ...income('mining'), usual: 'in' },
  pay: { ...income('pay'), usual: 'in' },
  payment: income('pay'),
  spend: { ...income(null), usual: 'out' },
  gift: GIFT,
  giftIn: { ...GIFT, usual: 'in' },
  give: { ...GIFT, usual: 'out' },
  lose: { in: DEPOSIT, out: { type: 'lose' }, usual: 'out' },
  fee: { in: { type: 'receive' }, out: { type: 'fee' }, usual: 'out' },
};

// The first that fits decides, so the more particular words come first.
const COMMON_WORDS = Object.entries({
  trade: /^(trade|match|purchase\/sale)$/,
  mining: /\b(mining|mined)\b/,
  pay: /\b(salary|wages?|payroll)\b|^(other )?income$/,
  reward:
    /reward|interest|income|cash ?back|boost|bonus|referr|rebate|airdrop|dividend|^staking$|^earn$|récompense/,
  giftIn: /gift (received|in)|received gift/,
  give: /gift (sent|out|given)|sent gift|^given?$|donat|charity/,
  gift: /\bgift\b/,
  lose: /^(lost|stolen|theft|hack(ed)?)$/,
  sell: /\b(sell|sold|sale|verkauf|vente|venta|venda|vendita|verkoop|sälj)\b|^(s|verkauft|vendu|verkocht)$/,
  buy: /\b(buy|bought|purchased?|dca|kauf|achat|compra|acquisto|(aan)?koop|köp)\b|^(b|gekauft|acheté|gekocht)$/,
  swap: /\b(swap|convert|conversion)\b|^exchange$/,
  spend: /\b(spend|spent|spending)\b|^cost$/,
  payment: /\bpayment\b/,
  fee: /^(network )?fees?$/,
  deposit: /deposit|receive|incoming|transfer ?in\b|einzahlung|dépôt|^(in|recv|credit)$/,
  withdrawal: /withdraw|\bsen[dt]\b|outgoing|transfer|cash ?out|auszahlung|retrait|^(out|debit)$/,
});

const STATUS_WORDS = Object.entries({
  unfinished:
    /cancel|fail|pending|reject|expire|revers|declin|unconfirm|unsuccess|incomplete|unfilled|progress|processing|queued|^open$|^new$/,
  finished: /^$|complete|settled|filled|confirm|succe|finish|distributed|execut|^(done|ok|paid)$/,
});

const plain = (text) =>
  text
    .toLowerCase()
    .replace(/[\s_.-]+/g, ' ')
    .trim();

const lookUp = (table, word) => table.find(([, pattern]) => pattern.test(word))?.[0];

const question = (ask, message, key, choices) =>
  new ImportProblem(ask, message, {
    options: Object.entries(choices).map(([meaning, title]) => ({
      title,
      answer: { words: { [key]: meaning } },
    })),
  });

export const askAboutKind = (kind) =>
  question(
    'unknown type',
    `What happened to your bitcoin in the rows ${kind ? `marked ${quoted(kind)}` : 'with no type'}?`,
    plain(kind),
    {
      buy: 'I bought it',
      sell: 'I sold it',
      deposit: 'I moved it in from elsewhere',
      withdrawal: 'I moved it out',
      reward: 'I earned it as a reward',
      pay: 'I was paid it',
      giftIn: 'I was given it',
      spend: 'I spent it',
      give: 'I gave it away',
      swapIn: 'I swapped another coin for it',
      swapOut: 'I swapped it for another coin',
      internal: 'Nothing: leave these rows out',
    },
  );

const askAboutStatus = (status) =>
  question('unknown status', `Did the rows marked ${quoted(status)} go through?`, plain(status), {
    finished: 'Yes, import them',
    unfinished: 'No, leave them out',
  });

/** Reads a file's words: by what the user `answered`, then by its layout, then by common use. */
export function wordReader(layout, answered = {}) {
  const answers = new Map(
    Object.entries(answered).map(([word, meaning]) => [plain(word), meaning]),
  );
  const kinds = [...Object.entries(layout.words ?? {}), ...COMMON_WORDS];

  function remembering(table) {
    const known = new Map();
    return (text = '') => {
      if (!known.has(text)) known.set(text, answers.get(plain(text)) ?? lookUp(table, plain(text)));
      return known.get(text);
    };
  }
  const statusOf = remembering(STATUS_WORDS);

  return {
    meaningOf: remembering(kinds),
    isFinished(status) {
      if (status && !statusOf(status)) throw askAboutStatus(status);
      return !status || statusOf(status) === 'finished';
    },
  };
}
