const perMonthOf = ({ price, months }) => price / months;

/** Adds each plan's price a month, and the whole percent that it saves on the dearest plan's. */
export function withSavings(plans) {
  const dearest = Math.max(...plans.map(perMonthOf));
  return plans.map((plan) => ({
    ...plan,
    perMonth: perMonthOf(plan),
    // Rounded down, so that a saving is never overstated, but not for a float's last digit.
    savingPct: Math.floor((100 * (1 - perMonthOf(plan) / dearest)).toFixed(6)),
  }));
}

export const periodOf = ({ months }) =>
  ({ 1: 'a month', 12: 'a year' })[months] ?? `every ${months} months`;
