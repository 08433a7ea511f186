const { palettes } = require('./src/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { preflight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
};
