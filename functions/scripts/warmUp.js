// Reads every feed once, so that no user has to wait while the server fetches its history.
// Usage: node functions/scripts/warmUp.js <api url>

const TIMEOUT_MS = 60_000;

// The lanes run side by side. Reads that share a source take turns, to stay inside its limits.
const LANES = [
  [
    'quote',
    'candles?interval=1d&range=1D',
    'candles?interval=1h&range=1D',
    'candles?interval=4h&range=1D',
    'assets/ether',
    'cycle',
  ],
  ['rates', 'assets/gold', 'assets/silver'],
  ['assets/sp500', 'assets/nasdaq', 'assets/oil'],
  ['onchain', 'fees', 'news', 'etf'],
];

async function warm(apiUrl, path) {
  const response = await fetch(`${apiUrl}/${path}`, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  await response.arrayBuffer();
  // The server works without a feed whose sources are off or down, and tries it again later.
  if (response.status === 503) console.warn(`No source answered for ${path}.`);
  else if (!response.ok) throw new Error(`${path} answered ${response.status}`);
}

try {
  const apiUrl = process.argv[2]?.replace(/\/$/, '');
  if (!URL.canParse(apiUrl)) throw new Error('give the address of the api function');
  await Promise.all(
    LANES.map(async (paths) => {
      for (const path of paths) await warm(apiUrl, path);
    }),
  );
} catch (error) {
  console.error(`Warm-up failed: ${error.cause?.message ?? error.message}.`);
  process.exitCode = 1;
}
