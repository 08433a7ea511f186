import { expect, test } from 'vitest';
import { oneClipAtATime } from './playback';

test('a clip is silenced before the next starts, and each ends once', async () => {
  const events = [];
  const play = oneClipAtATime(async (uri) => {
    events.push(`start ${uri}`);
    return async () => void events.push(`silence ${uri}`);
  });
  const tap = (uri) => play(uri, { onProgress() {}, onEnd: () => events.push(`end ${uri}`) });

  const [first, second] = await Promise.all([tap('a'), tap('b')]);
  await first.stop();
  expect(events).toEqual(['start a', 'silence a', 'end a', 'start b']);
  await Promise.all([second.stop(), second.stop()]);
  expect(events.slice(4)).toEqual(['silence b', 'end b']);
});
