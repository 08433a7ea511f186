import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

export const authSettings = defineSettings({
  SIGN_IN_WAIT_HOURS: z.coerce.number().min(0).default(24),
  SESSION_DAYS: z.coerce.number().positive().default(90),
  CODES_PER_ADDRESS_HOURLY: z.coerce.number().int().positive().default(5),
  CODES_PER_CLIENT_HOURLY: z.coerce.number().int().positive().default(60),
});
