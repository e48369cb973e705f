import { main } from '../dev/setup/main.js';

await main(new URL('runner/suite.js', import.meta.url), process.argv.slice(2));
