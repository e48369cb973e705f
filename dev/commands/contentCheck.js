import { CONTENT_DIR } from '../../functions/src/content/files.js';
import { readHolders } from '../../functions/src/holders/readHolders.js';
import { readEtfFile, readEventsFile, readNewsFile } from '../../functions/src/market/content.js';
import { checkAssistant } from '../content/assistantChecks.js';
import { checkCourses } from '../content/courseChecks.js';
import { readEach } from '../content/readEach.js';
import { checkTopics } from '../content/topicChecks.js';

const FILE_READERS = [readEventsFile, readNewsFile, readEtfFile, readHolders];

function checkAnswers() {
  const faults = checkTopics(CONTENT_DIR);
  return faults.length > 0 ? faults : checkAssistant(CONTENT_DIR);
}

const checkAll = () => [
  ...checkCourses(CONTENT_DIR, { shipped: true }),
  ...checkAnswers(),
  ...readEach(FILE_READERS, (read) => read(CONTENT_DIR)).faults,
];

/** Prints every fault in the files that editors change, or in some courses, each as "file: fault". */
export function run(courseIds = []) {
  const faults = courseIds.length > 0 ? checkCourses(CONTENT_DIR, { ids: courseIds }) : checkAll();
  for (const fault of faults) console.error(fault);
  console.log(
    faults.length > 0 ? `Content faults: ${faults.length}` : 'The content has no faults.',
  );
  return faults.length > 0 ? 1 : 0;
}
