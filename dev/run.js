import { main } from './setup/main.js';

const [name, ...args] = process.argv.slice(2);
await main(new URL(`commands/${name}.js`, import.meta.url), args);
