import { stepLevel } from '@satlight/core/levels';

import {
  countWords,
  paragraphs,
  paragraphsOf,
  sentencesOf,
  WORD_LIMITS,
} from '../../content/prose.js';
import { findTopic, situations } from '../../content/topics.js';
import { runSkill } from '../skills/index.js';
import { trained } from '../trained.js';
import { stemsOf, termsOf } from '../words.js';

const WRITTEN = ['topic', 'situation'];
const STEPS = { simpler: -1, deeper: 1 };
/** A second reading that is this likely is given too, if there is room. */
const WORTH_ADDING = 0.02;
/** Such an opening misleads under any question but its own. */
const VERDICT = /^\W*(yes|no|not|(generally|usually|probably|mostly|in most \w+),? (yes|not?))\b/i;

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

/** A result's own words are never cut. A live figure and the topic's passage follow as far as they fit. */
export function fitToLevel(
  { say, closing, withPassage, topicId, caveats = [], isTimeless },
  level,
) {
  const [opening, ending] = isTimeless
    ? ['', paragraphs(closing[level], caveats.join(' '))]
    : [caveats.join(' '), closing?.[level] ?? ''];
  const lead = paragraphs(opening, say[level]);
  const room = WORD_LIMITS[level] - countWords(lead);
  const last = countWords(ending) <= room ? ending : '';
  const passage = withPassage && findTopic(topicId)?.passages[level];
  return paragraphs(lead, passage && shorten(passage, room - countWords(last)), last);
}

/** Past the first level there are plainer words still, and past the last the topic's other answers. */
function beyondTheLevels(result, again, level) {
  const topic = findTopic(result.topicId);
  if (again === 'simpler')
    return result.simpler ?? paragraphs(paragraphsOf(result.say[level])[0], topic?.simpler);
  const others = topic?.answers.filter(({ say }) => say !== result.say).slice(0, 3) ?? [];
  return paragraphs(...others.map(({ asks, say }) => `**${asks[0]}** ${say[level]}`));
}

const glossOf = (topic) => topic && `**[${topic.title}](topic:${topic.id}):** ${topic.definition}`;

/** A written answer in brief, under the question that it answers. */
function inBrief({ skill, args, question }, level) {
  const topic = skill === 'topic' && findTopic(args.id);
  const say = topic ? topic.answers[args.answer]?.say : situations.find(args.id).passages;
  return say ? `**${question}** ${paragraphsOf(say[level])[0]}` : glossOf(topic);
}

/** Two questions that share most of their terms have much the same answer. */
function areAlike(...questions) {
  const terms = questions.flatMap((one) => [
    ...new Set(termsOf(stemsOf(one), trained().vocabulary)),
  ]);
  return new Set(terms).size <= 0.72 * terms.length;
}

/** A written answer's spare words go to the next likeliest one, and to the term behind a situation. What may be a scam gets no second answer. */
function withAsides(answer, { skill, kind, topicId, question = '', others = [] }, level) {
  const repeats = (other) => other.key === `topic:${topicId}` || areAlike(question, other.question);
  const mayBeAScam = others.some((other) => other.kind === 'scam');
  const next = others
    .filter(
      (other) =>
        WRITTEN.includes(other.skill) && !kind && !mayBeAScam && !other.kind && !repeats(other),
    )
    .find(({ chance }) => chance >= WORTH_ADDING);
  const term = skill === 'situation' && glossOf(findTopic(topicId));
  return [next && inBrief(next, level), term].reduce((text, aside) => {
    const longer = paragraphs(text, aside);
    return countWords(longer) <= WORD_LIMITS[level] ? longer : text;
  }, answer);
}

/** Runs a reading, and resolves to its `result`, its `text` and the `level` that it is written at. */
export async function write(reading, askedLevel, setting) {
  const { again, question, isInDoubt, hasUnsureAmount } = reading;
  const result = await runSkill(reading, setting);
  const from = again ? (reading.level ?? askedLevel) : askedLevel;
  const level = stepLevel(from, STEPS[again] ?? 0);
  const beyond = !level && beyondTheLevels(result, again, from);

  const answer = beyond
    ? paragraphs(!result.isTimeless && result.caveats.join(' '), beyond)
    : fitToLevel(
        { ...result, withPassage: result.withPassage || (again === 'deeper' && result.facts) },
        level ?? from,
      );
  const doubt = hasUnsureAmount
    ? "I'm not sure that I've read your figures rightly, so please check them."
    : `I'm not sure that I've understood.${question ? ` I took it as: **${question}**` : ''}`;
  const isWritten = !again && WRITTEN.includes(reading.skill);
  const isLoose = isWritten && question && !isInDoubt && reading.signs?.isAnExample === false;
  const led = isLoose && VERDICT.test(answer) ? `**${question}** ${answer}` : answer;
  const whole = isWritten ? withAsides(led, reading, level) : answer;
  return { result, level: level ?? from, text: paragraphs(isInDoubt && doubt, whole) };
}
