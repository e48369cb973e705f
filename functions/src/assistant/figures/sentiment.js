import { listOf, sentences } from '../../content/prose.js';
import { bold, dayName, format } from '../wording.js';

const MOODS = {
  'Ice Cold': 'People seem very fearful.',
  Cool: 'People seem wary.',
  Neutral: 'People seem neither scared nor excited.',
  Hot: 'People seem keen.',
  Blastoff: 'People seem very excited.',
};

export async function sentiment(market) {
  const { score, band, date, components, history } = await market.read('sentiment');
  const weekAgo = history.at(-8)?.score;
  const reading = sentences(
    `[Sentiment](topic:sentiment) is ${bold(score)} out of 100, in the ${bold(band)} band, as of the close on ${dayName(date)}.`,
    weekAgo !== undefined && `A week earlier it was ${weekAgo}.`,
  );
  const ranked = components.toSorted((a, b) => b.score - a.score);
  const part = ({ label, score: points }) => `${label.toLowerCase()} ${format.number(points)}`;
  const weighted = (one) =>
    `${part(one)} (weight ${format.percent(100 * one.weight, { decimals: 0 })})`;

  return {
    beginner: `The [market's mood](topic:sentiment) is ${bold(band)}, at ${bold(score)} out of 100. ${MOODS[band]}`,
    intermediate: `${reading} Its parts range from ${part(ranked[0])} down to ${part(ranked.at(-1))}.`,
    advanced: `${reading} The parts score: ${listOf(components.map(weighted))}.`,
    claims: { high: ['Hot', 'Blastoff'].includes(band), low: ['Cool', 'Ice Cold'].includes(band) },
    card: {
      label: `Sentiment · ${band}`,
      value: String(score),
      series: history.map((day) => day.score),
      screen: 'sentiment',
    },
  };
}
