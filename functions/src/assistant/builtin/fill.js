import { amountSchema, amountsOf } from '@satlight/core/sumCards';

import { exchangeRate } from '../marketView.js';
import { chancesOf, trained } from '../trained.js';
import { namedIn, stemsOf, tokensOf } from '../words.js';
import { periodIn } from './dates.js';
import { roleFeatures } from './message.js';

/** The arguments that take every name found, and how many. Any other takes the first. */
const LISTS = { assets: 3, also: 3, topics: 2 };
const SURE_OF_A_ROLE = 0.55;

/** An amount's value in the unit of an input, or undefined if it cannot be one of those. */
function valueAs(amount, { unit }) {
  // In "the 200 day average", what looks like a time is a count.
  if (unit === 'count' || (unit === 'feeRate' && amount.unit === 'btc'))
    return amount.unit ? amount.count : amount.grouped;
  if (amount.unit && amount.unit !== unit) return undefined;
  if (unit === 'percent' && amount.isPart && !amount.unit) return amount.value * 100;
  return unit === 'money' ? amount.grouped : amount.value;
}

const valueOf = (args, { list, type, name }) =>
  (list ? args[list]?.findLast((row) => row.type === type) : args)?.[name];

/** Gives each amount its likeliest role that is still free, the surest first. */
function assignRoles(amounts, roles, chanceOf) {
  const options = amounts.flatMap((amount) => {
    const chances = chanceOf(amount);
    const fitting = [...roles].filter(
      ([, role]) => amountSchema.safeParse(valueAs(amount, role)).success,
    );
    const total = fitting.reduce((sum, [name]) => sum + (chances[name] ?? 0), chances.none);
    return [['none'], ...fitting].map(([name, role]) => ({
      amount,
      role,
      chance: (chances[name] ?? 0) / total,
    }));
  });
  const assigned = new Map();
  const taken = new Set();
  for (const { amount, role, chance } of options.sort((a, b) => b.chance - a.chance)) {
    if (assigned.has(amount) || taken.has(role)) continue;
    assigned.set(amount, { ...amount, role, isUnsure: chance < SURE_OF_A_ROLE });
    if (role && !role.list) taken.add(role);
  }
  return amounts.map((amount) => assigned.get(amount));
}

/** "And at 150?" after a price of 90k means 150k. */
const atScaleOf = (earlier, value, { unit }) =>
  !unit && earlier >= 10_000 && value < 1000 && value * 1000 > earlier / 20 ? value * 1000 : value;

/** In a follow-up, an amount is likeliest the one that was asked for, or else the one of its size. */
function leaning(chances, amount, roles, { args, missing }) {
  const leant = [...roles].map(([name, role]) => {
    const [earlier, value] = [valueOf(args, role), valueAs(amount, role)];
    const gap = Math.min(
      Math.abs(Math.log10(value / earlier)),
      0.5 + Math.abs(Math.log10(atScaleOf(earlier, value, amount) / earlier)),
    );
    return [name, (chances[name] ?? 0) + (name === missing ? 1 : 2 / (1 + 2 * gap) || 0)];
  });
  return { none: chances.none / 2, ...Object.fromEntries(leant) };
}

function put(args, { role: { list, type, name }, followsADeed }, value, isChange) {
  if (!list) return void (args[name] = value);
  const rows = (args[list] ??= []);
  const open = isChange
    ? (rows.find((row) => row.type === type && !row[name]) ??
      rows.findLast((row) => row.type === type))
    : rows.at(-1);
  // Coins and money together make a whole trade, so a second size begins the next one.
  const isFull =
    !isChange && open && (open[name] || (name !== 'price' && Object.keys(open).length > 2));
  // A price belongs to the size before it, unless another deed was named in between.
  const isItsPrice = open && name === 'price' && !followsADeed;
  if ((open?.type === type || isItsPrice) && !isFull) open[name] = value;
  else rows.push({ type, [name]: value });
}

/** In "bought at 60k, sold at 50k, had 3000 in", the size comes last and belongs to the first trade. */
function joinLateSize(trades = []) {
  const last = trades.at(-1);
  const owner = trades.find(
    (trade) => trade.type === last.type && trade.price && Object.keys(trade).length === 2,
  );
  if (owner && !last.price) Object.assign(owner, trades.pop());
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

/**
 * Fills a skill's arguments from a message, over those in `given`. With `previous`, the message
 * changes that reading. Resolves to the `args`, their `currency` if the message names one, and
 * whether it is unsure what an amount is for.
 */
export async function fillArguments(skill, given, message, setting, previous) {
  const args = structuredClone(given);
  const { shape } = skill.args;
  for (const name of Object.keys(shape).filter((one) => trained().names[one])) {
    const found = namedIn(name, message.stems).filter((id) => id !== 'bitcoin');
    if (found.length > 0) args[name] = LISTS[name] ? found.slice(0, LISTS[name]) : found[0];
  }
  if (shape.keywords) args.keywords = keywordsIn(message);

  const { amounts, ...period } = shape.from
    ? await periodIn(message, setting, args.extreme)
    : { amounts: message.amounts };
  Object.assign(args, period);

  const earlierCurrency = previous?.currency ?? setting.currency;
  const { own, currency = previous?.currency } = currencyOf(message, earlierCurrency);
  const roles = amountsOf(skill.inputs);
  const exchanged = async (value, from) =>
    from && currency && from !== currency
      ? value * (await exchangeRate(setting.snapshot, from, currency))
      : value;
  for (const { list, type, name, unit } of previous ? roles.values() : []) {
    for (const holder of list ? (args[list] ?? []).filter((row) => row.type === type) : [args]) {
      if (unit === 'money' && holder[name])
        holder[name] = await exchanged(holder[name], earlierCurrency);
    }
  }

  const chanceOf = (amount) => {
    const chances = chancesOf(trained().roles, roleFeatures(skill, amount));
    return previous
      ? leaning(chances, amount, roles, { args, missing: skill.missing?.(args) })
      : chances;
  };
  const assigned = roles.size > 0 ? assignRoles(amounts, roles, chanceOf) : [];
  for (const amount of assigned.filter(({ role }) => role)) {
    const value = await exchanged(valueAs(amount, amount.role), own(amount.currency));
    put(
      args,
      amount,
      previous ? atScaleOf(valueOf(args, amount.role), value, amount) : value,
      Boolean(previous),
    );
  }
  joinLateSize(args.trades);
  return {
    args,
    currency,
    hasUnsureAmount:
      assigned.some(({ isUnsure }) => isUnsure) || (assigned.length > 0 && message.isCut),
  };
}
