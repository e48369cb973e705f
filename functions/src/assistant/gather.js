import { stepLevel } from '@satlight/core/levels';
import { utcDate } from '@satlight/core/time';

import { readShown } from './kinds/shown.js';
import { checkedSum } from './kinds/sumCheck.js';
import { loadMaterial } from './loadMaterial.js';
import { MissingFigure, sayIfMissing, viewMarket } from './marketView.js';
import { findTopic } from '../content/topics.js';
import { understand } from './understand.js';

async function draftsFor(reading, market, askedLevel) {
  const level = stepLevel(askedLevel, reading.levelStep ?? 0) ?? askedLevel;
  try {
    const { currency = market.currency, amounts } = reading.question;
    // Falling back on dollars is fine for a figure, but would turn 5,000 yen into $5,000.
    if (currency !== market.currency && amounts.length > 0)
      throw new MissingFigure('exchange rate');
    const draft = await reading.kind.draft(reading, { market, level });
    return reading.kind.isASum ? checkedSum(draft, reading.question) : draft;
  } catch (error) {
    return { lead: sayIfMissing(error).text, body: findTopic(reading.topicId)?.passages[level] };
  }
}

/**
 * The steps that both engines share: understands the question in its thread, then gathers the
 * figures, sums and passages that answer it.
 */
export async function gather({ level, messages, context }, snapshot, nowMs) {
  await loadMaterial();
  const setting = { today: utcDate(nowMs), currency: context.currency };
  const questions = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const shown = context.about && (await readShown(context.about, snapshot, setting));
  const readings = understand(questions, setting, shown);

  const currency = readings.map(({ question }) => question.currency).find(Boolean);
  const market = await viewMarket(snapshot, currency ?? context.currency, nowMs);
  const drafts = (
    await Promise.all(readings.map((reading) => draftsFor(reading, market, level)))
  ).flat();

  const caution = readings.find((reading) => reading.caution)?.caution;
  if (caution) drafts.push({ lead: caution.wording('caution', level) });

  return { questions, readings, drafts, market };
}
