// Proves what can be proved about the phone app without Apple's or Google's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle, checkReleaseNeedsHttps } from './phone/bundles';
import { checkAndroidProject, checkAutolinking, checkIosProject } from './phone/native-projects';

const output = mkdtempSync(path.join(tmpdir(), 'sycee-bundles-'));

const checks: Record<string, () => void> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  'Server address': () => checkReleaseNeedsHttps(output),
  'Android bundle': () => checkBundle('android', output),
  'iOS bundle': () => checkBundle('ios', output),
};

const wanted = new RegExp(process.argv[2] ?? '', 'i');
for (const [name, check] of Object.entries(checks).filter(([name]) => wanted.test(name))) {
  try {
    check();
    process.stdout.write(`ok      ${name}\n`);
  } catch (error) {
    process.stdout.write(`FAILED  ${name}\n${error instanceof Error ? error.message : error}\n`);
    process.exitCode = 1;
  }
}
rmSync(output, { recursive: true });
