import Big from 'big.js';

/** One input and two outputs, in native SegWit. */
export const TYPICAL_PAYMENT_VBYTES = 140;

export const networkFeeSats = (vbytes, satsPerVbyte) =>
  Big(vbytes).times(satsPerVbyte).round(0, Big.roundUp).toNumber();

export const typicalFeeSats = (satsPerVbyte) =>
  networkFeeSats(TYPICAL_PAYMENT_VBYTES, satsPerVbyte);
