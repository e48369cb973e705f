/** The app gives up after 10 seconds without a line. */
const PING_MS = 4000;

/** Runs `write(send)`, where `send` puts one JSON object on a line of the reply, then ends it. */
export async function streamLines(res, write) {
  let pings;
  function send(line) {
    if (!pings) {
      res.set({
        'Content-Type': 'application/x-ndjson; charset=utf-8',
        'Cache-Control': 'no-store, no-transform',
      });
      pings = setInterval(() => send({ type: 'ping' }), PING_MS);
    }
    pings.refresh();
    res.write(`${JSON.stringify(line)}\n`);
  }

  try {
    await write(send);
  } finally {
    clearInterval(pings);
  }
  res.end();
}
