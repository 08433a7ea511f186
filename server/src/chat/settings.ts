import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

const positive = z.coerce.number().int().min(1);

export const chatSettings = defineSettings({
  CHAT_MESSAGES_PER_MINUTE: positive.default(600),
  CHAT_CHANGES_PER_HOUR: positive.default(300),
  CHAT_ATTACHMENT_MB_PER_DAY: positive.default(1024),
});
