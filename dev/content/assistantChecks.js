import path from 'node:path';

import { FORMAT_TAG, FORMATS } from '../../functions/src/assistant/wording.js';
import { tokensOf } from '../../functions/src/assistant/words.js';
import { WORD_LIMITS } from '../../functions/src/content/prose.js';
import { replies, situations } from '../../functions/src/content/topics.js';
import { readWordings, WORDING_FILES } from '../../functions/src/content/wordings.js';
import { filesUnder, readExamples } from '../training/examples.js';
import { allLabels } from '../training/labels.js';
import { beginnerFaults, levelFaults } from './levelChecks.js';
import { readEach } from './readEach.js';
import { linkTargets, markdownFaults, within } from './topicChecks.js';

/** A template with every optional part shown, and a number for each fact. */
const filledIn = (template) =>
  template.replace(/\{\{[#^/][\w.]+\}\}/g, ' ').replace(/\{\{[\w.| ]+\}\}/g, '10');

function answerFaults({ topic, passages, simpler }, links, wordLimits) {
  return [
    ...levelFaults(passages, { wordLimits }),
    ...within('simpler', simpler ? beginnerFaults(simpler) : []),
    ...markdownFaults([...Object.values(passages), simpler ?? ''], links),
    topic && !links.has(`topic:${topic}`) && `there is no topic called ${topic}`,
  ];
}

function wordingFaults(file, links) {
  return Object.entries(readWordings(file)).flatMap(
    ([name, { topic, card, beginner, intermediate, advanced }]) => {
      const passages = {
        beginner: filledIn(beginner),
        intermediate: filledIn(intermediate),
        advanced: filledIn(advanced),
      };
      const tags = JSON.stringify([card, beginner, intermediate, advanced]).matchAll(FORMAT_TAG);
      return within(name, [
        ...[...tags].map(([, , how]) => !FORMATS[how] && `there is no format called ${how}`),
        ...answerFaults({ topic, passages }, links),
      ]);
    },
  );
}

/** A chip is sent as its text, so it must name one answer, and an example must name one that exists. */
function routingFaults(contentDir) {
  const labels = allLabels();
  const keys = new Set(labels.map(({ key }) => key));
  const questions = new Map();
  const shared = labels
    .filter(({ asks }) => asks[0])
    .map(({ key, asks }) => {
      const other = questions.get(tokensOf(asks[0]).join());
      questions.set(tokensOf(asks[0]).join(), key);
      return other && `${other} and ${key} are both named “${asks[0]}”`;
    });
  const unknownIn = (file) =>
    [...new Set(readExamples(file).flatMap(({ key, after }) => [key, after]))].map(
      (key) => key && !keys.has(key) && `there is no answer called “${key}”`,
    );
  return [
    ...within(`${path.relative(process.cwd(), contentDir)}:`, shared),
    ...faultsIn(filesUnder(path.join(contentDir, 'examples')), unknownIn),
  ];
}

function faultsIn(files, check) {
  const { read, faults } = readEach(files, (file) =>
    within(`${path.relative(process.cwd(), file)}:`, check(file)),
  );
  return [...faults, ...read.flat()];
}

/** Every fault in the situations, set replies, wordings and example messages. The topics must be sound. */
export function checkAssistant(contentDir) {
  const links = linkTargets(contentDir);
  const wordingFiles = WORDING_FILES.map((name) =>
    path.join(contentDir, 'wordings', `${name}.yaml`),
  );
  const faults = [
    ...[situations, replies].flatMap(({ files, read }) =>
      faultsIn(files(contentDir), (file) => answerFaults(read(file), links, WORD_LIMITS)),
    ),
    ...faultsIn(wordingFiles, (file) => wordingFaults(file, links)),
  ];
  return faults.length > 0 ? faults : routingFaults(contentDir);
}
