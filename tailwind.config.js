import nativewind from 'nativewind/preset';

import { colors, fonts, layout, radii, typeScale } from './src/theme/tokens.js';

const px = (value) => `${value}px`;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

export default {
  content: ['./app/**/*.jsx', './src/components/**/*.{js,jsx}'],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(colors.light, (_, name) => `var(--${name})`),
    },
    fontFamily: fonts,
    fontSize: mapValues(typeScale, (sizes) => sizes.map(px)),
    extend: { borderRadius: mapValues(radii, px), maxWidth: { reading: px(layout.readingWidth) } },
  },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({ '.pressed': { opacity: '0.85', transform: 'scale(0.98)' } }),
  ],
};
