import { DAY, MINUTE } from '../time';

export const MAX_TEXT_LENGTH = 4000;
export const MAX_NOTE_LENGTH = 60;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_VOICE_MS = 5 * MINUTE;
export const MAX_GROUP_SIZE = 500;
export const MAX_PACKET_SHARES = 100;
export const PACKET_LIFETIME_MS = DAY;
/** Unread messages are counted up to here, and shown as "99+". */
export const MAX_UNREAD = 100;
