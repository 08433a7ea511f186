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
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The entry that Metro resolves. Worklets of the CommonJS build capture all of `react-native`.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.native.test.tsx'],
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native-views.js',
  ],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsEsModules.join('|')})/)`],
  testTimeout: 180_000,
  // A running app keeps timers for as long as it lives, and has no way to shut down.
  forceExit: true,
};
