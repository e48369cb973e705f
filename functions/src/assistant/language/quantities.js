import { z } from 'zod';

import { assistantContent } from './content.js';
import { cuesSchema } from './cues.js';

const cuesByName = z.record(z.string(), cuesSchema);

export const quantities = assistantContent('quantities', {
  units: cuesByName,
  currencies: cuesByName,
  intervals: cuesByName,
  assets: cuesByName,
  landmarks: z.array(z.strictObject({ date: z.iso.date(), name: z.string(), cues: cuesSchema })),
});

/** The entries of a table of cues that a line mentions. */
export const namedIn = (table, line) => Object.keys(table).filter((name) => table[name].test(line));

/** The first entry of a table of cues that a line opens with. */
export const opening = (table, line) => Object.keys(table).find((name) => table[name].opens(line));
