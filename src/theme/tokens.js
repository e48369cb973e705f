const shared = {
  onFeature: '#FFFFFF',
  onFeatureSoft: '#F1EAF8',
  featureInk: '#46306B',
  featureGlass: 'rgba(255, 255, 255, 0.16)',
  featureGold: '#F0D79B',
  glow: '#A585CC',
};

export const colors = {
  light: {
    ...shared,
    background: '#FBF9FD',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    glass: 'rgba(255, 255, 255, 0.86)',
    glassLine: '#E9E1F0',
    scrim: 'rgba(42, 34, 54, 0.5)',
    tint: '#F1EAF8',
    line: '#E9E1F0',
    // See-through, so that a shimmer or an empty ring also shows over the page's glow.
    track: 'rgba(124, 72, 184, 0.15)',
    ink: '#2A2236',
    soft: '#675877',
    brand: '#71509E',
    brandLine: '#B9A2D6',
    onBrand: '#FFFFFF',
    gold: '#826216',
    goldFill: '#C9A962',
    goldTint: '#F8F1DF',
    up: '#1B7049',
    upTint: '#E4F3EB',
    down: '#AE3D3D',
    downTint: '#FBEAEA',
    sky: '#2C6699',
    rose: '#A83E78',
  },
  dark: {
    ...shared,
    background: '#0E0A14',
    card: '#1A1523',
    raised: '#41345A',
    glass: 'rgba(56, 45, 78, 0.94)',
    glassLine: '#5A4A75',
    scrim: 'rgba(0, 0, 0, 0.62)',
    tint: '#271F35',
    line: '#2E2640',
    track: 'rgba(178, 146, 236, 0.15)',
    ink: '#F7F3FC',
    soft: '#B5A6C9',
    brand: '#C2A6E2',
    brandLine: '#6E5C89',
    onBrand: '#1A1026',
    gold: '#E0BE72',
    goldFill: '#E0BE72',
    goldTint: '#2E2718',
    up: '#6FCF97',
    upTint: '#152B21',
    down: '#F09393',
    downTint: '#341C21',
    sky: '#86B7E6',
    rose: '#EE9AC6',
  },
};

const sharedGradients = {
  feature: ['#7A58A8', '#46306B'],
  gauge: ['#5B9BD5', '#A585CC', '#E0BE72', '#E9834F'],
};

export const gradients = {
  light: { ...sharedGradients, brand: ['#8461B0', '#5C3F88'] },
  dark: { ...sharedGradients, brand: ['#C2A6E2', '#A585CC'] },
};

export const shadows = {
  light: {
    card: '0 4px 16px rgba(92, 63, 136, 0.06)',
    floating: '0 10px 28px rgba(42, 34, 54, 0.16)',
  },
  dark: { card: '0 4px 16px rgba(0, 0, 0, 0.2)', floating: '0 10px 28px rgba(0, 0, 0, 0.5)' },
};

export const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
};

/** Font size and line height. */
export const typeScale = {
  caption: [11, 16],
  detail: [13, 18],
  body: [15, 22],
  subtitle: [17, 24],
  title: [22, 28],
  heading: [28, 34],
  display: [36, 44],
};

export const radii = { control: 14, card: 18, feature: 24, sheet: 28 };

export const layout = {
  margin: 16,
  gap: 12,
  readingWidth: 720,
  tabBarHeight: 68,
  tabBarWidth: 400,
};

export const motion = { quick: 180, settle: 600, stagger: 30 };
