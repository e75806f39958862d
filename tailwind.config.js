const { colors, radius, typography } = require('./src/styles/tokens.json');

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapValues(colors.light, (_hex, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
      borderRadius: mapValues(radius, (points) => `${points}px`),
      fontSize: mapValues(typography, (style) => [`${style.fontSize}px`, `${style.lineHeight}px`]),
      fontFamily: {
        body: ['Figtree_400Regular'],
        'body-semibold': ['Figtree_600SemiBold'],
        'body-bold': ['Figtree_700Bold'],
        display: ['Fraunces_600SemiBold'],
      },
    },
  },
};
