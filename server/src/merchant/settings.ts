import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

export const merchantSettings = defineSettings({
  MERCHANT_ORDERS_PER_MINUTE: z.coerce.number().int().positive().default(2000),
  MERCHANT_PAYMENTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  STOREFRONT_ORDERS_PER_CLIENT_HOURLY: z.coerce.number().int().positive().default(120),
});
