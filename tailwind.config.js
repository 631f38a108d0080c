const { boxShadow, spacing } = require('tailwindcss/defaultTheme');

const { light } = require('./src/config/palette.json');

const mapValues = (table, convert) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value, key)]));

module.exports = {
  darkMode: 'class',
  content: ['./src/{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each of these would give every element in a browser its own variables, to be worked out again at each change.
  corePlugins: Object.fromEntries(
    `backdropFilter borderSpacing contain filter fontVariantNumeric gradientColorStops ringWidth scrollSnapType
     touchAction transform`
      .split(/\s+/)
      .map((name) => [name, false]),
  ),
  theme: {
    // In pixels, so that a browser's larger text grows only the text, as a phone's does.
    spacing: mapValues(spacing, (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)),
    // Arabic letters reach far above and below the line, and tighter heights clip them.
    fontSize: {
      xs: ['0.75rem', '1.25rem'],
      sm: ['0.875rem', '1.5rem'],
      base: ['1rem', '1.75rem'],
      lg: ['1.125rem', '1.875rem'],
      xl: ['1.375rem', '2.25rem'],
      '2xl': ['1.625rem', '2.75rem'],
      '3xl': ['1.875rem', '3rem'],
    },
    // One family a weight: with fontWeight, Android falls back to the system font.
    fontFamily: { body: ['PlexArabic'], strong: ['PlexArabicSemiBold'] },
    extend: {
      colors: mapValues(light, (_, token) => `var(--${token})`),
      // NativeWind's own is seven times as dark on phones, and draws a hard line under every card on iOS.
      boxShadow: { sm: boxShadow.sm },
    },
  },
};
