import { HOUR } from '@sycee/domain/time';
import { idempotencyMigration } from '../http/idempotency';
import { outboundSettings } from '../http/outbound';
import { forgetEndedWindows, rateLimitMigration } from '../http/rate-limit';
import { statusRoutes } from '../http/status-routes';
import { heartbeatMigration, jobUnlockLoop } from '../jobs/heartbeats';
import { mailJob } from '../mail/queue-mail';
import type { Feature } from './feature';
import { serverSettings } from './server-settings';

export const platformFeature: Feature = {
  name: 'platform',
  migrations: {
    '0001_idempotency': idempotencyMigration,
    '0002_rate_limits': rateLimitMigration,
    '0003_job_heartbeats': heartbeatMigration,
  },
  settings: [serverSettings, outboundSettings],
  routes: statusRoutes,
  jobs: [mailJob],
  loops: () => [
    { name: 'rate-limits.forget', everyMs: HOUR, run: forgetEndedWindows },
    jobUnlockLoop,
  ],
};
