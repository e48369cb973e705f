import { readFigure } from '../figures/index.js';
import { figuresHintedBy } from '../figures/mentions.js';
import { says } from '../language/cues.js';
import { unlessMissing } from '../marketView.js';
import { bullets, paragraphs, sentences } from '../../content/prose.js';
import {
  directAnswer,
  missingDetail,
  nearAnswer,
  opensWithAVerdict,
  withItsQuestion,
  withoutVerdict,
} from '../search/directAnswer.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';
import { findTopic } from '../../content/topics.js';
import { caveatFor, content } from './topicCaveats.js';

const OFFERED_TOPICS = 3;
const MOST_FIGURES = 2;
const CLOSE_FIT = 0.48;
/** The share of the best topic's score that another needs to be mentioned. */
const RIVAL = { withABetterAnswer: 0.7, inDoubt: 0.75, otherwise: 0.88 };

/** An answer that was written for a slightly different question says which, or it would mislead. */
function wordedFor({ question, answer, doubt }, level) {
  const isTurnedRound = says(question, 'negation') && !isATopicsOwn(question);
  if (!doubt && question.isYesOrNo && answer.isSameQuestion && !isTurnedRound)
    return answer.say[level];
  const statement = withoutVerdict(answer.say[level]);
  const wantsAVerdict = !says(question, 'asksOpenly') && statement !== answer.say[level];
  const standsAlone =
    (answer.isSameQuestion || answer.fit >= CLOSE_FIT) && !opensWithAVerdict(statement);
  return standsAlone && !doubt && !wantsAVerdict ? statement : withItsQuestion(answer, level);
}

function lineOn(other, question, level) {
  const answer = directAnswer(other, question);
  return `[${other.title}](topic:${other.id}): ${answer ? withItsQuestion(answer, level) : other.definition}`;
}

/** Another topic gets a line too if it fits almost as well, or has a more direct answer. */
function runnerUp({ question, doubt, answer }, level) {
  if (isATopicsOwn(question)) return undefined;
  const [best, ...others] = question.matches.slice(0, 1 + OFFERED_TOPICS);
  const within = (share) =>
    others.filter((other) => !other.topic.scam && other.score >= best.score * share);
  const other =
    within(RIVAL.withABetterAnswer).find(
      (one) => directAnswer(one.topic, question)?.fit > (answer?.fit ?? 0),
    ) ?? within(doubt ? RIVAL.inDoubt : RIVAL.otherwise)[0];
  return other && `See also ${lineOn(other.topic, question, level)}`;
}

/** The topic's own live figure, and any other that the question may be after. */
async function liveFigures({ question, topicId, doubt }, desk) {
  const hinted = figuresHintedBy(question, doubt);
  const ids = [...new Set([findTopic(topicId)?.figure, ...hinted])]
    .filter(Boolean)
    .slice(0, MOST_FIGURES);
  const figures = await Promise.all(ids.map((id) => unlessMissing(readFigure(id, desk, question))));
  return {
    text: paragraphs(...figures.map((figure) => figure?.text)),
    cards: figures.map((figure) => figure?.card),
    wasAskedFor: hinted.length > 0,
  };
}

/** With no topic near enough to answer from, says so and offers what there is. */
function draftWithoutTopic({ question, doubt }, level) {
  const offered = question.matches.slice(0, OFFERED_TOPICS).map(({ topic }) => topic);
  const links = offered.map((other) => lineOn(other, question, level));
  return {
    lead: paragraphs(content.wording(doubt, level), bullets(links)),
    followUps: offered.map(({ asks }) => asks[0]),
    isUnanswered: true,
  };
}

/** The last kind, which takes any question. */
export const topic = {
  content,
  takesListedQuestions: true,

  read(question) {
    if (content.says(question, 'otherCoins') && !says(question, 'eitherOr')) {
      return { topicId: 'altcoins', caveat: 'otherCoins' };
    }

    const doubt = doubtAbout(question);
    if (doubt === 'unsure') return { doubt };
    const best = question.matches[0].topic;
    const answer = directAnswer(best, question);
    return { topicId: best.id, answer, doubt, caveat: caveatFor(question) ?? doubt };
  },

  async draft(reading, desk) {
    const { question, topicId, answer, caveat } = reading;
    const { level } = desk;
    const { text, cards, wasAskedFor } = await liveFigures(reading, desk);
    if (!topicId) return { ...draftWithoutTopic(reading, level), closing: text, cards };

    const found = findTopic(topicId);
    const direct = answer && wordedFor(reading, level);
    const near = nearAnswer(found, question, answer, level);
    const said = sentences(answer && withItsQuestion(answer, level), found.passages[level]);
    const missing = missingDetail(found, question, said, level);
    const [detail, spare] = new Set((direct ? [missing, near] : [near, missing]).filter(Boolean));
    return {
      lead: sentences(caveat && content.wording(caveat, level), direct),
      body: found.passages[level],
      ...(wasAskedFor ? { detail: text, closing: detail } : { detail, closing: text }),
      aside: runnerUp(reading, level) ?? spare,
      cards,
    };
  },
};
