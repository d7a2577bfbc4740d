const { COLORS, MONO_FONT_FAMILY } = require('./src/constants/theme');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase();

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/{app,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(
      Object.entries(COLORS).map(([name, value]) => [convertToKebabCase(name), value]),
    ),
    extend: {
      borderRadius: { control: '14px', card: '18px', sheet: '24px' },
      borderWidth: { 6: '6px' },
      fontFamily: { mono: [MONO_FONT_FAMILY] },
    },
  },
};
