export default {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindConfig: './apps/mobile/tailwind.config.js',
  tailwindFunctions: ['clsx'],
};
