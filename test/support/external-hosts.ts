import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devSettings } from '../../dev/settings';
import '../../dev/world/record-hosts.js';

const CONFIGURED_HOSTS = [
  '127.0.0.1',
  '::1',
  'localhost',
  new URL(devSettings().DATABASE_URL).hostname,
];

export const CONTACTED_HOSTS_PATH = join(tmpdir(), `sycee-hosts-${randomUUID()}.log`);
// Spawned servers inherit the variable, and append to the same file.
process.env.CONTACTED_HOSTS_PATH = CONTACTED_HOSTS_PATH;

/**
 * Empties the log of hosts that this process and its spawned servers have tried to reach over TCP,
 * and returns those outside `allowedHosts`.
 */
export function drainExternalHosts(allowedHosts = CONFIGURED_HOSTS): string[] {
  if (!existsSync(CONTACTED_HOSTS_PATH)) return [];
  const hosts = new Set(readFileSync(CONTACTED_HOSTS_PATH, 'utf8').split('\n').filter(Boolean));
  rmSync(CONTACTED_HOSTS_PATH);
  return [...hosts].filter((host) => !allowedHosts.includes(host));
}
