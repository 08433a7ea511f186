import { expect, test } from 'vitest';

const modules = import.meta.glob(['./**/*.ts', '!./*.test.ts', '!./use-words.ts'], { eager: true });
const books = Object.values(modules)
  .flatMap(Object.values)
  .filter((value) => value?.namespace);
const blanksOf = (text) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((blank) => blank !== '{{count}}').sort();

test('each feature has its own namespace', () => {
  const names = books.map(({ namespace }) => namespace);
  expect(names.length).toBeGreaterThan(5);
  expect(names).toEqual([...new Set(names)]);
});

test('both languages have every key, with the same blanks to fill', () => {
  for (const { namespace, en, zh } of books) {
    for (const key of Object.keys(en)) {
      expect(zh[key], `${namespace}.${key}`).toBeTruthy();
      expect(blanksOf(zh[key]), `${namespace}.${key}`).toEqual(blanksOf(en[key]));
    }
  }
});
