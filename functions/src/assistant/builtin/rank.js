import { chancesOf, classify, softmax, trained } from '../trained.js';

// Fitted on test/questions/routing.jsonl, which the classifier does not learn from.
const FITTED = {
  /** Scales the scores before they become chances. The higher it is, the less is doubted. */
  sharpness: 48,
  /** Set replies cover so many wordings that none of them stands out. */
  replies: 1.15,
  /** The say of a second classifier, which knows only scams, what is declined, and the rest. */
  kinds: 0.012,
  /** Follow-ups are this much commoner within a thread than among the examples. */
  leaning: 8,
  /** What it adds to be an example word for word. */
  listed: 0.15,
  /** For a message that leans on its thread: the pull of the subject's words, and of its own answers. */
  subjectWords: 0.4,
  subjectAnswers: 0.06,
  /** How much less likely it is that the last answer is wanted again. */
  repeat: 0.05,
};

/**
 * Every reading of a message, likeliest first, as `{ ...label, chance }`. `leans` is the chance
 * that the message makes sense only after the `previous` reading, as "is it safe?" does.
 */
export function rank({ features, stems }, previous, count = 24) {
  const { router, kinds, leaning, labels, subjects, phrases } = trained();
  const scores = classify(router, features);
  const subject = subjects.get(previous?.subject);
  const { leans: odds = 0, stands = 1 } = subject ? chancesOf(leaning, features) : {};
  const leans = odds / (odds + stands / FITTED.leaning);
  const chanceOfKind = chancesOf(kinds, features);
  const pull = subject && classify(router, subject);

  const listed = phrases.get(stems.join(' '));

  labels.forEach(({ skill, args, topicId, kind = 'plain' }, at) => {
    if (skill === 'reply') scores[at] *= FITTED.replies;
    scores[at] += FITTED.kinds * Math.log(chanceOfKind[kind] + 1e-3);
    if (at === listed) scores[at] += FITTED.listed * (skill === 'again' ? 1 : 1 - leans);
    if (subject) {
      const isRepeat =
        skill === previous.skill &&
        args.id &&
        args.id === previous.args.id &&
        args.answer === previous.args.answer;
      const isOnSubject =
        skill === 'again'
          ? args.id === 'changed' && !previous.args.id
          : topicId === previous.subject || topicId === previous.topicId;
      scores[at] +=
        leans *
        (FITTED.subjectWords * pull[at] +
          FITTED.subjectAnswers * isOnSubject -
          FITTED.repeat * Boolean(isRepeat));
    }
    scores[at] *= FITTED.sharpness;
  });

  const chances = softmax(scores);
  const least = chances.toSorted().at(-count);
  const readings = labels.flatMap((label, at) =>
    chances[at] >= least ? { ...label, chance: chances[at] } : [],
  );
  return { leans, readings: readings.sort((a, b) => b.chance - a.chance).slice(0, count) };
}
