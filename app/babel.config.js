const path = require('node:path');
const { serverUrl } = require('./server-url');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod is published with this syntax.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
    ['transform-define', { 'process.env.SYCEE_SERVER_URL': serverUrl }],
  ],
};
