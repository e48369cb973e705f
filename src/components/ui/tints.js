/** The quiet background that goes behind each tone. */
export const TINTS = {
  brand: 'bg-tint',
  soft: 'bg-tint',
  gold: 'bg-goldTint',
  up: 'bg-upTint',
  down: 'bg-downTint',
  onFeature: 'bg-featureGlass',
};
