const shippedAsEsModules = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  '@web3icons',
  'd3-[^/]+',
  'lucide-react-native',
  'micro-packed',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // The entry that Metro resolves. Worklets of the CommonJS build capture all of `react-native`.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.native.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-views.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsEsModules.join('|')})/)`],
  testTimeout: 180_000,
  // A running app keeps timers for as long as it lives, and has no way to shut down.
  forceExit: true,
};
