import { assistantOn } from './assistantPage.js';
import { sliceKey } from './savedState.js';

// Runs in the page, through the hook that React offers its developer tools.
function countWork(chatKey) {
  const PERFORMED_WORK = 1;
  const counts = (globalThis.workDone = { components: 0, inOwnBubble: 0, writes: 0 });

  function visit(fiber, inOwnBubble) {
    if (fiber.flags & PERFORMED_WORK) {
      counts.components += 1;
      if (inOwnBubble) counts.inOwnBubble += 1;
    }
    if (fiber.child === fiber.alternate?.child) return;
    const inside = inOwnBubble || fiber.stateNode?.matches?.('[role=article][aria-busy=true]');
    for (let child = fiber.child; child; child = child.sibling) visit(child, inside);
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => visit(root.current, false),
  };

  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function countedWrite(key, value) {
    if (key === chatKey) counts.writes += 1;
    setItem.call(this, key, value);
  };
}

/** Pass as `beforeLoad`, so that the page counts React's renders and the thread's writes. */
export const countRedraws = (page) => page.addInitScript(countWork, sliceKey('chat'));

/** Streams an answer word by word. Returns the work done for each chunk after the first, and in all. */
export async function workPerChunk(page, server, chunkCount) {
  const chat = assistantOn(page);
  const read = () => page.evaluate(() => globalThis.workDone);
  const since = async (before) =>
    Object.fromEntries(
      Object.entries(await read()).map(([name, count]) => [name, count - before[name]]),
    );
  const show = async (reply, word) => {
    await reply.text(`${word} `);
    await page.locator('[aria-busy=true]').getByText(word).waitFor();
  };

  await chat.field.waitFor();
  const atStart = await read();
  await chat.ask('What is a block?');
  const reply = await server.next();
  await reply.start();
  await show(reply, 'First');
  await chat.hasSaved('streaming');

  const chunks = [];
  for (let n = 1; n < chunkCount; n++) {
    const before = await read();
    await show(reply, `word${n}.`);
    chunks.push(await since(before));
  }

  reply.done();
  await chat.hasSaved('done');
  return { chunks, whole: await since(atStart) };
}
