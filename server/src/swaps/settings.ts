import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

const positiveInteger = z.coerce.number().int().min(1);

export const readSwapSettings = defineSettings({
  SWAP_PAYMENT_MINUTES: positiveInteger.default(15),
  SWAP_CONFIRMATION_HOURS: positiveInteger.default(6),
  SWAP_MAX_UNPAID_PER_USER: positiveInteger.default(3),
  SWAP_MAX_DAILY_REFUNDS: positiveInteger.default(5),
  SWAP_MAX_UNPAID_RESERVE_PERCENT: positiveInteger.max(100).default(50),
});
