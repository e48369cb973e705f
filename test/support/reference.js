import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readCsv } from '../../dev/setup/readCsv.js';

/** A folder of reference data kept outside the repository. */
const referenceDir = process.env.SATLIGHT_REFERENCE_DIR;

/** Test options that skip a test when there is no reference folder. */
export const needsReference = { skip: referenceDir ? false : 'SATLIGHT_REFERENCE_DIR is not set' };

export const referencePath = (...parts) => path.resolve(referenceDir, ...parts);
export const readReference = (...parts) => readFileSync(referencePath(...parts), 'utf8');
export const readReferenceCsv = (...parts) => readCsv(referencePath(...parts));

export const readReferenceCandles = (interval) =>
  readReferenceCsv('data', `btc-usd-${interval}.csv`).map(({ t, o, h, l, c, v }) => ({
    t: Date.parse(t),
    o: Number(o),
    h: Number(h),
    l: Number(l),
    c: Number(c),
    v: Number(v),
  }));
