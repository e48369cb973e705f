import { CYCLE_FIGURES, explainCycle } from '@satlight/core/cycleWording';
import { explainFees } from '@satlight/core/feeWording';
import { subsidyAt } from '@satlight/core/halving';
import { daysBetween, utcDate } from '@satlight/core/time';
import { z } from 'zod';

import { paragraphs, sentences } from '../../content/prose.js';
import { unlessMissing } from '../marketView.js';
import { atEachLevel, printersOf, worded } from '../wording.js';

const PLACES = { first: 0, second: 1, third: 2, fourth: 3, earlier: -2, last: -1 };

export const pastHalving = {
  name: 'pastHalving',
  description: 'The date and height of a past halving. `earlier` is the one before the last.',
  args: z.object({ halving: z.enum(Object.keys(PLACES)).default('last') }),
  async run({ halving }, market) {
    const { past } = await market.read('halving');
    const found = past.at(PLACES[halving]);
    const [date, { height }] = [utcDate(found.at), found];
    const [before, after] = [subsidyAt(height - 1), subsidyAt(height)];
    const days = daysBetween(date, utcDate(market.nowMs));
    const facts = { number: past.indexOf(found) + 1, date, height, days, before, after };
    return { ...worded('history.pastHalving', facts), date };
  },
};

const OVERVIEW = ['halvings', 'drawdown', 'mvrv'];

export const cycle = {
  name: 'cycle',
  description:
    'Where the market stands against earlier cycles: one measure, or with none an overview.',
  args: z.object({ measure: z.enum(Object.keys(CYCLE_FIGURES)).optional() }),
  async run({ measure }, market) {
    const record = await market.read('cycle');
    const result = worded('history.cycle');
    const say = atEachLevel((level) => {
      const parts = (measure ? [measure] : OVERVIEW).map((id) =>
        explainCycle(id, record, level, printersOf(market)),
      );
      const readings = parts.map(({ title, reading = 'not known just now', sentence }) =>
        sentences(`**${title}: ${reading}.**`, sentence),
      );
      return paragraphs(...readings, measure ? parts[0].cannotTell : result.say[level]);
    });
    return { ...result, say, topicId: CYCLE_FIGURES[measure]?.topicId ?? result.topicId };
  },
};

export const fees = {
  name: 'fees',
  description:
    'Whether network fees are cheap against the last month, the queue and the next difficulty change.',
  args: z.object({}),
  async run(_args, market) {
    const [record, quote] = await Promise.all([
      market.read('fees'),
      unlessMissing(market.read('quote')),
    ]);
    const queue = worded('history.fees').say;
    const say = atEachLevel((level) => {
      const { now, blocks } = explainFees(record, level, {
        ...printersOf(market),
        priceUsd: quote?.priceUsd,
      });
      return paragraphs(
        now?.sentence,
        blocks && sentences(blocks.sentence, queue[level]),
        now?.cannotTell,
      );
    });
    return { say, topicId: 'transaction-fees', withPassage: true };
  },
};
