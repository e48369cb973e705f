import { writtenUnit } from '@satlight/core/numbers';

import { assetCode } from './assets.js';

/** Empty, or the lone dash that accounting formats show for nothing. */
export const isBlank = (text = '') => /^[\s$€£–—-]*$/.test(text);

export const isNonZero = (text = '') => /[1-9]/.test(text);

/** The asset that a cell such as `0.5 BTC` or `€20` names, or '' if it names none. */
export const unitOf = (text) => assetCode(writtenUnit(text));
