import { countWords, paragraphs, paragraphsOf, sentencesOf, WORD_LIMITS } from './prose.js';

/** An explanation shorter than this is not worth giving up for a figure that the card also shows. */
const LEAST_BODY_SHARE = 0.9;

const totalWords = (texts) => countWords(paragraphs(...texts));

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
      const comesLater = drafts.slice(at + 1).some((later) => later[part] === text);
      return comesLater || leads.some((lead) => lead.includes(text)) ? '' : text;
    };
    const lead = leads.indexOf(leads[at]) < at ? '' : leads[at];
    return { lead, body: fresh('body'), detail: fresh('detail'), closing: fresh('closing') };
  });
}

/** The built-in engine's writing step: joins drafts into one answer within the level's words. */
export function compose(drafts, caveats, level) {
  const parts = withoutRepeats(drafts);
  const all = (name) => parts.map((part) => part[name]);
  let left = WORD_LIMITS[level] - totalWords([...all('lead'), ...caveats]);

  const take = (name, reserved) => {
    const fits = totalWords(all(name)) <= left - reserved;
    if (fits) left -= totalWords(all(name));
    return fits;
  };
  const hasDetails = take('detail', 0);
  const hasClosings = take('closing', totalWords(all('body')) * LEAST_BODY_SHARE);

  const texts = parts.flatMap(({ lead, body, detail, closing }, at) => {
    const bodiesLeft = all('body').slice(at).filter(Boolean).length;
    const explanation = shorten(body, left / bodiesLeft);
    left -= countWords(explanation);
    return [lead, explanation, hasDetails && detail, hasClosings && closing];
  });
  const notes = caveats.join(' ');
  return paragraphs(shorten(paragraphs(...texts), WORD_LIMITS[level] - countWords(notes)), notes);
}
