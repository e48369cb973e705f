import {
  countWords,
  paragraphs,
  paragraphsOf,
  sentencesOf,
  WORD_LIMITS,
} from '../content/prose.js';

/** What may follow a draft's body, each with the share of the body that it must leave room for. */
const EXTRAS = { detail: 0.7, closing: 0.9, aside: 1 };

/** The opening sentences of a text that fit a number of words. */
function shorten(markdown, limit) {
  let left = limit;
  const kept = paragraphsOf(markdown).map((paragraph) =>
    sentencesOf(paragraph).filter((sentence) => (left -= countWords(sentence)) >= 0),
  );
  const last = kept.findLast((sentences) => sentences.length > 0);
  // A sentence that introduces a formula or a list goes with it.
  if (last?.at(-1).endsWith(':')) last.pop();
  return paragraphs(...kept.map((sentences) => sentences.join(' ')));
}

/** Two parts of a question often lead to the same passage or figure, which is then said once. */
function withoutRepeats(drafts) {
  const leads = drafts.map(({ lead = '' }) => lead);
  return drafts.map((draft, at) => {
    const fresh = (part) => {
      const text = draft[part] ?? '';
      const sharing = drafts.filter((other) => other[part] === text);
      const owner = sharing.find(({ lead }) => !lead) ?? sharing.at(-1);
      return owner !== draft || leads.some((lead) => lead.includes(text)) ? '' : text;
    };
    const lead = leads.indexOf(leads[at]) < at ? '' : leads[at];
    const rest = ['body', ...Object.keys(EXTRAS)].map((name) => [name, fresh(name)]);
    return { lead, ...Object.fromEntries(rest) };
  });
}

/** The built-in engine's writing step: joins drafts into one answer within the level's words. */
export function compose(drafts, caveats, level) {
  const parts = withoutRepeats(drafts);
  const wordsOf = (name) => countWords(paragraphs(...parts.map((part) => part[name])));
  const notes = caveats.join(' ');
  const limit = WORD_LIMITS[level] - countWords(notes);
  let left = limit - wordsOf('lead');

  const extras = Object.keys(EXTRAS).filter((name) => {
    const fits = wordsOf(name) <= left - wordsOf('body') * EXTRAS[name];
    if (fits) left -= wordsOf(name);
    return fits;
  });

  const texts = parts.flatMap((part, at) => {
    const bodiesLeft = parts.slice(at).filter(({ body }) => body).length;
    const explanation = shorten(part.body, left / bodiesLeft);
    left -= countWords(explanation);
    return [part.lead, explanation, ...extras.map((name) => part[name])];
  });
  return paragraphs(shorten(paragraphs(...texts), limit), notes);
}
