import { z } from 'zod';
import { MAX_ATTACHMENT_BYTES, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from './limits';

export const MAX_PREVIEW_LENGTH = 8000;
const WAVEFORM_BARS = 24;

// Another device wrote these, so they are bounded like any request.
const file = (family: string) =>
  z.object({
    mediaType: z.string().regex(new RegExp(`^${family}/[\\w.+;=, "-]{1,80}$`)),
    size: z.int().min(1).max(MAX_ATTACHMENT_BYTES),
  });
const side = z.int().min(0).max(100_000);
const durationMs = z.int32().min(0);
const note = z.string().max(MAX_NOTE_LENGTH);

/** What a message says once opened. Amounts are never in here: they are the server's record. */
export const contentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string().min(1).max(MAX_TEXT_LENGTH) }),
  file('image').extend({
    type: z.literal('image'),
    mediaType: z.literal('image/jpeg'),
    width: side,
    height: side,
    /** A tiny JPEG in base64, shown until the photo has arrived. */
    preview: z.base64().max(MAX_PREVIEW_LENGTH).optional(),
  }),
  file('audio').extend({
    type: z.literal('voice'),
    durationMs,
    waveform: z.array(z.number().min(0).max(1)).max(WAVEFORM_BARS),
  }),
  file('video').extend({ type: z.literal('video'), width: side, height: side, durationMs }),
  z.object({
    type: z.literal('location'),
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    accuracyMeters: z.number().min(0),
  }),
  z.object({ type: z.literal('transfer'), note }),
  z.object({ type: z.literal('redpacket'), note }),
]);
export type Content = z.infer<typeof contentSchema>;
export type ContentOf<Type extends Content['type']> = Extract<Content, { type: Type }>;
export type FileContent = ContentOf<'image' | 'voice' | 'video'>;
export type PlainContent = FileContent | ContentOf<'text' | 'location'>;

export const hasFile = (content: Content): content is FileContent => 'mediaType' in content;

/** The loudest moment of each stretch of a recording, relative to the loudest of all. */
export function toWaveform(levels: number[]): number[] {
  const stretch = levels.length / WAVEFORM_BARS;
  const peaks = Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
    Math.max(0, ...levels.slice(Math.floor(bar * stretch), Math.ceil((bar + 1) * stretch))),
  );
  const loudest = Math.max(...peaks) || 1;
  return peaks.map((peak) => Math.round((peak / loudest) * 100) / 100);
}
