import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

export const exchangeSettings = defineSettings({
  EXCHANGE_ORDERS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  EXCHANGE_OPEN_ORDERS_PER_PAIR: z.coerce.number().int().positive().default(200),
});
