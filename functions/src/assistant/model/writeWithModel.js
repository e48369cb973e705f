import { MAX_ANSWER_CHARACTERS } from '@satlight/core/schemas/assistant';

import { checkSentences } from '../safety/checkSentences.js';
import { briefingFor } from './briefing.js';
import { ModelError } from './modelError.js';
import { promptFor } from './prompt.js';
import { streamCompletion } from './streamCompletion.js';

const NAMES_A_SCAM = /scam|fraud|phishing|malware/i;

/** The model engine's writing step. Sends checked text, and resolves to the stories that it cited. */
export async function writeWithModel(settings, request, gathered, send) {
  const { sections, stories } = await briefingFor(gathered, request.level);
  const warning = gathered.drafts.find((draft) => draft.warning)?.warning;
  const postscript = warning ? `\n\n${warning}` : '';
  const completion = streamCompletion(settings, promptFor(request, sections));

  let answer = '';
  for await (const sentence of checkSentences(completion, stories)) {
    const text = answer ? sentence : sentence.trimStart();
    if (answer.length + text.length + postscript.length > MAX_ANSWER_CHARACTERS) break;
    answer += text;
    if (text) send(text);
  }
  if (!answer) throw new ModelError('no text');
  if (postscript && !NAMES_A_SCAM.test(answer)) send(postscript);

  return stories.filter(({ id }) => answer.includes(`(story:${id})`));
}
