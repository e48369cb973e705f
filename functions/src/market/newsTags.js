const anyWord = (words) => new RegExp(`\\b(${words.trim().split(/,\s+/).join('|')})s?\\b`, 'i');

const BITCOIN = anyWord('bitcoin, bitcoiner, btc, satoshi, lightning network');

const TAG_WORDS = Object.entries({
  ETF: anyWord('etf, etp, exchange-traded, spot fund, ibit, gbtc, fbtc'),
  Legislation: anyWord(`
    bill, law, lawmaker, legislation, regulation, regulator, regulatory, policy, senate, senator,
    congress, parliament, sec, cftc, irs, mica, court, judge, lawsuit, tax, taxes, ban, licence,
    license, legal, executive order, white house, clarity act, genius act`),
  Institutional: anyWord(`
    institution, institutional, treasury, treasuries, bank, custody, custodian, pension, endowment,
    corporate, insurer, hedge fund, wealth fund, asset manager, wall street, blackrock, fidelity,
    microstrategy, saylor, metaplanet`),
  Markets: anyWord(`
    market, price, trader, trading, rally, sell-off, selloff, futures, options, volatility,
    liquidation, bull, bullish, bear, bearish, chart, all-time high`),
  Mining: anyWord('mining, miner, hash rate, hashrate, hashprice, difficulty, asic, halving'),
  Technology: anyWord(`
    tech, technology, lightning, taproot, segwit, bip, fork, protocol, developer,
    bitcoin core, node, wallet, mempool, privacy, quantum, covenant, sidechain, upgrade, software`),
});

const wordsOf = ({ title, categories }) => [title, ...categories].join('\n');

export const isAboutBitcoin = (item) => BITCOIN.test(wordsOf(item));

/** Tags by whole words in the title and categories. A story that fits none is market news. */
export function tagsOf(item) {
  const tags = TAG_WORDS.filter(([, words]) => words.test(wordsOf(item))).map(([tag]) => tag);
  return tags.length > 0 ? tags : ['Markets'];
}
