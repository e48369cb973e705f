import { again } from './again.js';
import { chainSum } from './chainSum.js';
import { conversion } from './conversion.js';
import { advice, forecast, order } from './declined.js';
import { feeSum } from './feeSum.js';
import { figure } from './figure.js';
import { holders } from './holders.js';
import { holdings } from './holdings.js';
import { metricSum } from './metricSum.js';
import { move } from './move.js';
import { news } from './news.js';
import { elsewhere, unrelated } from './offTopic.js';
import { pastHalving } from './pastHalving.js';
import { pastPrice } from './pastPrice.js';
import { pastPurchase } from './pastPurchase.js';
import { priceSum } from './priceSum.js';
import { profit } from './profit.js';
import { regularBuying } from './regularBuying.js';
import { returns } from './returns.js';
import { scam } from './scam.js';
import { smallTalk, unknowable } from './setReplies.js';
import { certainly, plainly, suspected } from './safetyTurns.js';
import { topic } from './topic.js';
import { tradeSum } from './tradeSum.js';
import { versus } from './versus.js';

export const SAFETY_KINDS = [scam, advice, forecast];

/**
 * The kinds of question. The first whose `read(question, previous)` returns details takes it, so
 * safety comes first and the particular comes before the general.
 *
 * `draft(reading, { market, level })` gives one draft or several. A draft's `lead` answers the
 * question and is always kept. Its `body`, `detail`, `closing` and `aside` share what words are left.
 */
export const KINDS = [
  again,
  ...[plainly(scam), plainly(order), plainly(advice), unknowable, plainly(forecast)],
  ...SAFETY_KINDS.map(certainly),
  smallTalk,
  ...[feeSum, regularBuying, chainSum, metricSum, tradeSum, priceSum],
  ...[profit, pastPurchase, conversion],
  ...[elsewhere, holdings, pastHalving, move, returns, pastPrice, news, figure, holders],
  ...SAFETY_KINDS.map(suspected),
  ...[versus, unrelated, topic],
];
