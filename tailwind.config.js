import nativewind from 'nativewind/preset';

import { colors, fonts, layout, radii, typeScale } from './src/theme/tokens.js';

const px = (value) => `${value}px`;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

export default {
  content: ['./app/**/*.jsx', './src/components/**/*.{js,jsx}'],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` names a family. Text's `figure` prop
  // stands in for `tabular-nums`, which NativeWind drops on a phone.
  corePlugins: { fontWeight: false, fontVariantNumeric: false },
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
    // NativeWind compiles the `scale()` shorthand to a prop that a phone's views cannot read.
    ({ addUtilities }) =>
      addUtilities({ '.pressed': { opacity: '0.85', transform: 'scaleX(0.98) scaleY(0.98)' } }),
  ],
};
