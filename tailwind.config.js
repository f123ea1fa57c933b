const {COLORS, RADII} = require('./src/styles/tokens');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(colors) {
  return mapEntries(colors, ([name, value]) => [`--color-${name}`, value]);
}

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(COLORS.light, ([name]) => [name, `var(--color-${name})`]),
    },
    extend: {
      borderRadius: mapEntries(RADII, ([name, radius]) => [
        name,
        `${radius}px`,
      ]),
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': createColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(COLORS.dark),
        },
      }),
  ],
};
