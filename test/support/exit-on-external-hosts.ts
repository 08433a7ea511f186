// For `node --import`, in a server process whose parent cannot load `external-hosts`.
import { drainExternalHosts } from './external-hosts';

process.on('exit', () => {
  const hosts = drainExternalHosts();
  if (hosts.length === 0) return;
  console.error(`Contacted hosts outside the settings: ${hosts.join(', ')}`);
  process.exitCode = 1;
});
