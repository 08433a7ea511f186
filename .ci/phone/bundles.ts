import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { hermesTool } from '../../test/hermes/tools';
import { expectNone, reactNative, readText, root } from './workspace';

const serverUrl = 'https://wallet.example.com';
const ownSource = /^(app\/(src\/|index\.js|app\.json|global\.css)|domain\/src\/)/;

/** These pass the type checker and work in a browser, so only a phone would show them missing. */
const missingFromHermes =
  /\bIntl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b|\bstructuredClone\(/;

function bundle(platform: string, output: string, url: string): string {
  const file = path.join(output, `${platform}.js`);
  const release = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const outputs = ['--bundle-output', file, '--sourcemap-output', `${file}.map`];
  reactNative(['bundle', '--platform', platform, ...release, ...outputs], {
    SYCEE_SERVER_URL: url,
  });
  return file;
}

export function checkReleaseNeedsHttps(output: string): void {
  assert.throws(() => bundle('android', output, ''), /needs the HTTPS address/);
}

export function checkBundle(platform: 'android' | 'ios', output: string): void {
  const file = bundle(platform, output, serverUrl);
  assert.ok(readText(file).includes(serverUrl), 'The bundle lacks the server address');

  const map: { sources: string[] } = JSON.parse(readText(`${file}.map`));
  const sources = map.sources.filter(path.isAbsolute).map((source) => path.relative(root, source));
  const own = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(own.includes('app/src/App.tsx'), 'The bundle lacks the app');
  expectNone('The bundle holds code that is not for phones', [
    ...own.filter((source) => !ownSource.test(source) || source.includes('.test.')),
    ...sources.filter((source) => /node_modules\/(react-dom|react-native-web)\//.test(source)),
  ]);
  expectNone(
    'Hermes lacks something used in',
    own.filter((source) => missingFromHermes.test(readText(path.join(root, source)))),
  );

  execFileSync(hermesTool('hermesc'), ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
}
