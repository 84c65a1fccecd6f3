const path = require('node:path');

const { PALETTES } = require('./constants/colors');
const { COLUMN_WIDTH, RADII } = require('./constants/shape');
const { FONTS, TYPE_SCALE } = require('./constants/typography');

const mapValues = (tokens, toValue) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toValue(value, name)]));

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channelsOf(hex).join(' ')]));

/** Each would set its variables on every element of the page, which makes a browser slow to style a screen. */
const UNUSED_UTILITIES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'components/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // Dark colours come from the variables below. NativeWind's 'media' mode throws on the web.
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_UTILITIES.map((name) => [name, false])),
  theme: {
    colors: {
      ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.6)',
    },
    // Each weight is a font file of its own, so `font-bold` names a family.
    fontFamily: FONTS,
    fontWeight: {},
    fontSize: mapValues(TYPE_SCALE, ({ size, line }) => [`${size}px`, `${line}px`]),
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
  ],
};
