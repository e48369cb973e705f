/** One input and two outputs, in native SegWit. */
export const TYPICAL_PAYMENT_VBYTES = 140;

export const typicalFeeSats = (satsPerVbyte) => Math.ceil(satsPerVbyte * TYPICAL_PAYMENT_VBYTES);
