import { amountSchema, amountsOf } from '@satlight/core/sumCards';

import { exchangeRate } from '../marketView.js';
import { chancesOf, trained } from '../trained.js';
import { namedIn, stemsOf, tokensOf } from '../words.js';
import { periodIn } from './dates.js';
import { roleOptions } from './message.js';

/** The arguments that take every name found, and how many. Any other takes the first. */
const LISTS = { assets: 3, also: 3, topics: 2 };
const SURE_OF_A_ROLE = 0.55;
const ADDS_A_TRADE = /\b(add|added|another|also|plus|more at)\b/;
const BUYS_NOW = /\b(buy|add|invest|(if|say) i put|today|now|here)\b.* (and|then|if|at|back|to) /;

/** An amount's value in the unit of an input, or undefined if it cannot be one of those. */
function valueAs(amount, { unit, type, name }) {
  // "If it doubles" is a rise of 100%, or a price that `fillArguments` takes from today's.
  if (amount.unit === 'times' && type === 'rise') return (amount.value - 1) * 100;
  if (amount.unit === 'times' && name === 'price' && type !== 'buy') return amount.value;
  // In "the 200 day average", what looks like a time is a count.
  if (unit === 'count' || (unit === 'feeRate' && amount.unit === 'btc'))
    return amount.unit ? amount.count : amount.grouped;
  if (amount.unit && amount.unit !== unit) return undefined;
  const isShare = amount.isPart && !amount.unit;
  if (isShare && unit === 'percent') return amount.value * 100;
  // "Sold half" is half of the coins, and never half a coin.
  if (isShare && type === 'sell') return undefined;
  return unit === 'money' ? amount.grouped : amount.value;
}

/** An input's value so far. A price that has none is near the price paid. */
const valueOf = (args, { list, type, name }) =>
  (list ? args[list]?.findLast((row) => row.type === type) : args)?.[name] ??
  (name === 'price' ? args.trades?.[0].price : undefined);

/** "And at 150?" after a price of 90k means 150k. */
const atScaleOf = (earlier, value, { unit }) =>
  !unit && earlier >= 10_000 && value < 1000 && value * 1000 > earlier / 20 ? value * 1000 : value;

/** In a follow-up, an amount is likelier the one that was asked for, or else the one of its size. */
function leaning(amount, role, args, missing) {
  if (!role) return 0;
  const [earlier, value] = [valueOf(args, role), valueAs(amount, role)];
  const gapTo = (one) => Math.abs(Math.log10(one / earlier));
  const gap = Math.min(gapTo(value), 0.5 + gapTo(atScaleOf(earlier, value, amount)));
  return role === missing ? 3 : 2 / (1 + 2 * gap) || 0;
}

/** Gives each amount its likeliest role that is still free, the surest first. `changed` is a follow-up's sum. */
function assignRoles(amounts, skill, changed) {
  const roles = amountsOf(skill.inputs);
  const missing = changed && roles.get(skill.missing?.(changed));
  const options = amounts.flatMap((amount) => {
    const fits = (name) => amountSchema.safeParse(valueAs(amount, roles.get(name))).success;
    const names = ['none', ...[...roles.keys()].filter(fits)];
    const odds = chancesOf(trained().roles, roleOptions(skill, amount, names)).map((chance, at) =>
      changed
        ? chance / (at ? 1 : 2) +
          (0.3 + 2 * chance) * leaning(amount, roles.get(names[at]), changed, missing)
        : chance,
    );
    const total = odds.reduce((sum, one) => sum + one);
    return names.map((name, at) => ({ amount, role: roles.get(name), chance: odds[at] / total }));
  });
  const [assigned, taken] = [new Map(), new Set()];
  for (const { amount, role, chance } of options.sort((a, b) => b.chance - a.chance)) {
    if (assigned.has(amount) || taken.has(role)) continue;
    assigned.set(amount, {
      ...amount,
      role,
      isUnsure: chance < SURE_OF_A_ROLE || (!role && amount.unit === 'times'),
    });
    if (role && !role.list && role.name !== 'fee') taken.add(role);
  }
  return amounts.map((amount) => assigned.get(amount));
}

function put(args, { role: { list, type, name }, followsADeed }, value, isChange) {
  // The fee for a buy and the fee for its sale add up.
  if (!list) return void (args[name] = value + ((name === 'fee' && !isChange && args.fee) || 0));
  const rows = (args[list] ??= []);
  const open = isChange
    ? (rows.find((row) => row.type === type && !row[name]) ??
      rows.findLast((row) => row.type === type))
    : (name === 'price' && rows.findLast((row) => row.pct && row.type === type && !row.price)) ||
      rows.at(-1);
  // Coins and money together make a whole trade, so a second size begins the next one.
  const isFull =
    !isChange && open && (open[name] || (name !== 'price' && Object.keys(open).length > 2));
  // A price belongs to the size before it, unless another deed was named in between.
  const isItsPrice = open && name === 'price' && !followsADeed;
  if ((open?.type === type || isItsPrice) && !isFull) open[name] = value;
  else rows.push({ type, [name]: value });
}

/**
 * In "bought at 60k, sold at 50k, had 3000 in", the size comes last and belongs to the first trade.
 * In "$100 each at 40k and 50k" it belongs to both.
 */
function shareSizes(trades = []) {
  const last = trades.at(-1);
  const owner = trades.find(
    (trade) => trade.type === last.type && trade.price && Object.keys(trade).length === 2,
  );
  if (owner && !last.price) Object.assign(owner, trades.pop());
  for (const trade of trades.filter(({ type, btc }) => type === 'buy' && !btc))
    if (trades[0].type === 'buy' && !trades[0].btc) trade.money ??= trades[0].money;
}

/** A buy with only a price, beside one with a size, is more often a misreading than as much again. */
function hasGuessedSize({ trades = [] }, { text }) {
  const sizes = trades.filter(({ type }) => type === 'buy').map(({ btc, money }) => btc ?? money);
  return sizes.some(Boolean) && !sizes.every(Boolean) && !/\beach\b/.test(text);
}

/** The words of a request for news that are not found in every such request. */
function keywordsIn({ text }) {
  const { newsWords } = trained().vocabulary;
  return tokensOf(text)
    .filter((word) => word.length <= 40 && stemsOf(word).some((stem) => !newsWords.has(stem)))
    .slice(0, 8);
}

/** The currency that a message asks for: one that it names apart from its amounts, or else theirs. */
function currencyOf({ amounts, text }, usual) {
  const { currencies, dollars } = trained().vocabulary;
  const own = (code) => (code === 'dollar' ? (dollars.includes(usual) ? usual : 'USD') : code);
  const written = amounts.map(({ currency }) => currency).filter(Boolean);
  const words = text.match(/[a-z]+|[€£¥₹]/g) ?? [];
  const named = words.map(
    (word, at) => currencies.get(`${words[at - 1]} ${word}`) ?? currencies.get(word),
  );
  return {
    own,
    currency: own(named.find((code) => code && !written.includes(code)) ?? written[0]),
  };
}

/** A price that a message names without giving it, or NaN if its feed is down. */
async function namedPrice(isRecord, { snapshot }, currency) {
  const usd = isRecord
    ? Math.max(...((await snapshot('candles', '1d', 'ALL'))?.items.map(({ h }) => h) ?? [NaN]))
    : (await snapshot('quote'))?.priceUsd;
  return Math.round(usd * (currency === 'USD' ? 1 : await exchangeRate(snapshot, 'USD', currency)));
}

/**
 * Fills a skill's arguments from a message, over those in `given`. With `previous`, the message
 * changes that reading. Resolves to the `args`, their `currency` if the message names one, and
 * whether it is unsure what an amount is for.
 */
export async function fillArguments(skill, given, message, setting, previous) {
  const args = structuredClone(given);
  const { shape } = skill.args;
  for (const name of Object.keys(shape).filter((one) => trained().vocabulary.names[one])) {
    const found = namedIn(name, message.stems).filter((id) => id !== 'bitcoin');
    // "The high and the low" asks about a whole period.
    if (found.length === 0 || (name === 'extreme' && found.length > 1 && !shape.soldOn)) continue;
    args[name] = LISTS[name] ? found.slice(0, LISTS[name]) : found[0];
  }
  if (shape.keywords) args.keywords = keywordsIn(message);
  const { amounts, ...period } = shape.from
    ? await periodIn(message, setting, { ...args, canSell: shape.soldOn })
    : message;
  if (shape.from) Object.assign(args, period);

  const earlierCurrency = previous?.currency ?? setting.currency;
  const { own, currency = previous?.currency } = currencyOf(message, earlierCurrency);
  const exchanged = async (value, from) =>
    from && currency && from !== currency
      ? value * (await exchangeRate(setting.snapshot, from, currency))
      : value;
  for (const { list, type, name, unit } of previous ? amountsOf(skill.inputs).values() : []) {
    for (const holder of list ? (args[list] ?? []).filter((row) => row.type === type) : [args]) {
      if (unit === 'money' && holder[name])
        holder[name] = await exchanged(holder[name], earlierCurrency);
    }
  }

  const isChange = Boolean(previous) && !(args.trades && ADDS_A_TRADE.test(message.text));
  const assigned = skill.inputs ? assignRoles(amounts, skill, isChange && args) : [];
  for (const amount of assigned.filter(({ role }) => role)) {
    const multiple = amount.unit === 'times' && amount.role.unit === 'money' && amount.value;
    const value =
      amount.isRecord || multiple
        ? (multiple || 1) *
          (await namedPrice(amount.isRecord, setting, currency ?? setting.currency))
        : await exchanged(valueAs(amount, amount.role), own(amount.currency));
    const scaled = previous ? atScaleOf(valueOf(args, amount.role), value, amount) : value;
    put(args, amount, scaled, isChange);
  }
  // An amount that seemed beside the point is the likeliest thing to fill a gap.
  const spare = assigned.find(({ role, start }) => !role && /\d/.test(message.text[start]));
  const gap = spare && amountsOf(skill.inputs).get(skill.missing?.(args));
  if (gap && valueAs(spare, gap)) put(args, { role: gap }, valueAs(spare, gap), true);
  shareSizes(args.trades);
  // "If I put in $100 today and it goes to 200k" gives the price at the end, and not the price paid.
  const unpriced = args.trades?.findLast(
    ({ type, price, btc, money }) => type === 'buy' && !price && !(btc && money),
  );
  const hasEnd = args.price || args.trades?.at(-1).price;
  if (unpriced && hasEnd && BUYS_NOW.test(message.text))
    unpriced.price = await namedPrice(false, setting, currency ?? setting.currency);
  const hasUnsureAmount =
    Boolean(gap) ||
    assigned.some(({ isUnsure }) => isUnsure) ||
    (!isChange && hasGuessedSize(args, message));
  return { args, currency, hasUnsureAmount };
}
