import { assistantOn } from './assistantPage.js';
import { countRedraws, workDuring } from './redraws.js';

/** Pass as `beforeLoad`. The region is the bubble of the answer on its way. */
export const countStreamWork = (page) =>
  countRedraws(page, { region: '[role=article][aria-busy=true]', slice: 'chat' });

/** Streams an answer word by word. Returns the work done for each chunk after the first, and in all. */
export async function workPerChunk(page, server, chunkCount) {
  const chat = assistantOn(page);
  const chunks = [];
  const show = async (reply, word) => {
    await reply.text(`${word} `);
    await page.locator('[aria-busy=true]').getByText(word).waitFor();
  };

  await chat.field.waitFor();
  const whole = await workDuring(page, async () => {
    await chat.ask('What is a block?');
    const reply = await server.next();
    await reply.start();
    await show(reply, 'First');
    await chat.hasSaved('streaming');

    for (let n = 1; n < chunkCount; n++) {
      chunks.push(await workDuring(page, () => show(reply, `word${n}.`)));
    }

    reply.done();
    await chat.hasSaved('done');
  });
  return { chunks, whole };
}
