import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Jest has no Metro, so the styles are compiled here as NativeWind would compile them there.
const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
  cwd: path.join(__dirname, '..'),
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});
setupAllComponents();

const registerStyles = () =>
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });

// `react-native-css-interop/test` clears the styles before each test, also under a mounted app.
beforeEach(registerStyles);

export function mount(app) {
  registerStyles();
  render(app);
}

function looseStrings(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [`"${node}" is outside a Text`];
  return (node?.children ?? []).flatMap((child) => looseStrings(child, node.type));
}

/** What a browser draws without complaint, and a phone does not. */
export const nativeFaults = () => [
  ...[screen.toJSON()].flat().flatMap((node) => looseStrings(node)),
  ...[...getWarnings().keys()].map((name) => `The class ${name} has no effect on a phone`),
];
