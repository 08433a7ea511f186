// The screens load thousands of modules. SWC compiles them many times faster than Babel does.
const { hash } = require('node:crypto');
const swc = require('@swc/core');
const babelJest = require('babel-jest').createTransformer();

const FLOW_PACKAGES = /node_modules\/(react-native|@react-native)\//;
// Under Jest these run on the JavaScript thread, so their own worklets need no compiling.
const WORKLET_RUNTIME_PACKAGES = /node_modules\/react-native-(reanimated|worklets)\//;

/** Babel's plugins hoist `jest.mock` calls and capture the closures of Reanimated's callbacks. */
function needsBabel(source, filename) {
  if (source.includes('jest.mock(')) return true;
  return source.includes('react-native-reanimated') && !WORKLET_RUNTIME_PACKAGES.test(filename);
}

function getParserOptions(filename) {
  if (/\.tsx?$/.test(filename)) return { syntax: 'typescript', tsx: filename.endsWith('.tsx') };
  if (!FLOW_PACKAGES.test(filename)) return { syntax: 'ecmascript', jsx: true };
  return { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
}

const getSwcOptions = (filename) => ({
  filename,
  swcrc: false,
  isModule: 'unknown',
  sourceMaps: true,
  inputSourceMap: false,
  module: { type: 'commonjs' },
  jsc: {
    target: 'es2022',
    parser: getParserOptions(filename),
    transform: {
      useDefineForClassFields: false,
      react: { runtime: 'automatic', importSource: 'nativewind' },
    },
  },
});

module.exports = {
  getCacheKey: (source, filename, options) =>
    needsBabel(source, filename)
      ? babelJest.getCacheKey(source, filename, options)
      : hash('sha1', JSON.stringify([swc.version, getSwcOptions(filename), source])),
  process: (source, filename, options) =>
    needsBabel(source, filename)
      ? babelJest.process(source, filename, options)
      : swc.transformSync(source, getSwcOptions(filename)),
};
