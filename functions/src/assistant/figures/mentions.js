import { says } from '../language/cues.js';
import { isAboutHistory } from '../language/question.js';
import { FIGURE_IDS, figureContent } from './index.js';

const HINTED_FROM = 0.1;

const entryOf = (id) => figureContent().figures[id];

const mentions = ({ line }, { names, cues }) => names.test(line) || cues.test(line);

/** Names such as "price" and "fee" turn up in many questions that want no reading. */
export const hasEverydayName = (id) => entryOf(id).everydayName;

export const figuresNamedIn = (question) =>
  FIGURE_IDS.filter((id) => mentions(question, entryOf(id)));

export const figuresLikelyFrom = ({ likely }, least) =>
  FIGURE_IDS.filter((id) => likely[id] >= least);

/** The figures that a question names, one by one or as a group such as "the technicals". */
export function figuresMentionedIn(question) {
  const named = figuresNamedIn(question);
  const withoutPrice = named.filter((id) => id !== 'price');

  const group = figureContent().groups.find((one) => mentions(question, one));
  if (group && (group.cues.test(question.line) || named.every(hasEverydayName))) {
    return [...new Set([...withoutPrice, ...group.figures])];
  }
  const repeatsThePrice = withoutPrice.length === 1 && entryOf(withoutPrice[0]).statesThePrice;
  return repeatsThePrice && !says(question, 'dailyChange') ? withoutPrice : named;
}

/** The figures that a question may be after, to be given with a topic's answer. */
export function figuresHintedBy(question, isInDoubt) {
  if (isAboutHistory(question)) return [];
  const named = figuresNamedIn(question).filter(
    (id) => !hasEverydayName(id) || isInDoubt || says(question, 'now'),
  );
  const hinted = [...named, ...figuresLikelyFrom(question, HINTED_FROM)];
  // Of all that an unclear question about today may be after, the price is the likeliest.
  return hinted.length === 0 && isInDoubt && says(question, 'today') ? ['price'] : hinted;
}
