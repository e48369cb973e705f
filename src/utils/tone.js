/** 1, -1, or 0 for an amount of money that shows as nothing. */
export const directionOf = (amount) => Math.sign(Math.round(amount * 100));

/** The colour of a gain or a loss. */
export const toneOf = (amount) => ({ 1: 'up', '-1': 'down' })[directionOf(amount)];
