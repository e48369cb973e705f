import { sliceKey } from './savedState.js';

// Runs in the page, through the hook that React offers its developer tools.
function countWork({ region, rowKey }) {
  const PERFORMED_WORK = 1;
  const counts = (globalThis.workDone = { components: 0, inRegion: 0, writes: 0 });

  function visit(fiber, inRegion) {
    if (fiber.flags & PERFORMED_WORK) {
      counts.components += 1;
      if (inRegion) counts.inRegion += 1;
    }
    if (fiber.child === fiber.alternate?.child) return;
    const inside = inRegion || fiber.stateNode?.matches?.(region);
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
    if (key === rowKey) counts.writes += 1;
    setItem.call(this, key, value);
  };
}

/**
 * Call in `beforeLoad`. The page then counts the `components` that React renders, those of them
 * `inRegion`, a CSS selector, and the `writes` of a saved slice.
 */
export const countRedraws = (page, { region, slice }) =>
  page.addInitScript(countWork, { region, rowKey: sliceKey(slice) });

/** How far each count rises during `work`. */
export async function workDuring(page, work) {
  const read = () => page.evaluate(() => globalThis.workDone);
  const before = await read();
  await work();
  return Object.fromEntries(
    Object.entries(await read()).map(([name, count]) => [name, count - before[name]]),
  );
}
