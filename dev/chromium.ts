import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { devSettings } from './settings';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => NAMES.map((name) => join(directory, name)));
  const found = devSettings().CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const getChromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    // The omnibox pages cost two CPU seconds per window. This flag replaces Playwright's own list,
    // from which PaintHolding is needed so that input is not dropped after a navigation.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding',
    '--use-fake-device-for-media-stream',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
