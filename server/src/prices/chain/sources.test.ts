import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { priceSettings, priceSources } from './sources';

const folder = mkdtempSync(join(tmpdir(), 'sycee-sources-'));
afterAll(() => rmSync(folder, { recursive: true }));

function sourcesFrom(text: string) {
  const path = join(folder, 'sources.json');
  writeFileSync(path, text);
  return priceSources(priceSettings({ PRICE_SOURCES_FILE: path }));
}

test('an operator’s entry replaces the shipped one, so no source votes twice', () => {
  const [first, ...others] = priceSources(priceSettings({})).feeds;
  const own = { ...first, address: first?.address.toLowerCase(), heartbeatHours: 0.5 };
  const file = { version: 1, feeds: [own] };
  expect(sourcesFrom(JSON.stringify(file)).feeds).toEqual([own, ...others]);
  expect(sourcesFrom(JSON.stringify({ ...file, keepDefaults: false }))).toEqual({
    feeds: [own],
    pools: [],
  });
});

test('a broken file stops the start, naming the place', () => {
  expect(() => sourcesFrom('{')).toThrow('PRICE_SOURCES_FILE is not valid');
  expect(() => sourcesFrom('{"version":1,"feeds":[{"address":"0x12"}]}')).toThrow(
    'feeds.0.address',
  );
});
