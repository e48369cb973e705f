const STEPS = 8;

/** Real touches, sent through Chromium's input pipeline. A point is `[x, y]`, one for each finger. */
export async function touchscreenOf(page) {
  const session = await page.context().newCDPSession(page);
  let held = [];

  function send(type, points) {
    held = points;
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    press: (...points) => send('touchStart', points),
    lift: () => send('touchEnd', []),
    async moveTo(...targets) {
      const starts = held;
      for (let step = 1; step <= STEPS; step++) {
        const partWay = (start, finger) =>
          start.map((from, axis) => from + ((targets[finger][axis] - from) * step) / STEPS);
        await send('touchMove', starts.map(partWay));
      }
    },
  };
}
