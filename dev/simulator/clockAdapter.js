// Loaded inside each emulator worker as CLOCK_ADAPTER. It follows the file that clock.js writes.
import { readJson } from '../setup/readJson.js';

export const now = () => Date.now() + readJson(process.env.CLOCK_OFFSET_FILE);
