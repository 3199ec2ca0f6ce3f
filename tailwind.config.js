const tokens = require('./src/styles/tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/{fakes,phone,preview}/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element gets about 50 variables of utilities that the app does not use.
  experimental: { optimizeUniversalDefaults: true },
  // Android cannot select a weight within a runtime-loaded family, so `font-bold` names a family.
  corePlugins: { fontWeight: false, fontStyle: false },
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
