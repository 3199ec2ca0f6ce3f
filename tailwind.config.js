const tokens = require('./src/styles/tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/{fakes,phone,preview}/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Android cannot select a weight within a runtime-loaded family, so `font-bold` names a family.
    fontWeight: false,
    fontStyle: false,
    // These are unused, and each would declare its CSS variables on every element.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      fontFamily: tokens.fontFamily,
      fontSize: tokens.fontSize,
      borderRadius: tokens.borderRadius,
      maxWidth: { content: `${tokens.maxContentWidth}px` },
    },
  },
};
