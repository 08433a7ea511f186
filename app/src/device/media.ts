import type { ComponentType } from 'react';

export interface DeviceFile {
  name: string;
  /** A media type, such as `application/pdf`. */
  type: string;
  bytes: Uint8Array;
}

/** Always a freshly encoded JPEG: upright, with no location or camera tags. */
export interface Photo extends DeviceFile {
  width: number;
  height: number;
}

export interface Video extends DeviceFile {
  width: number;
  height: number;
  durationMs: number;
}

export interface VoiceClip extends DeviceFile {
  durationMs: number;
  /** Loudness from 0 to 1, about ten readings a second. */
  levels: number[];
}

export interface PhotoOptions {
  /** A larger photo is scaled down until its longer side has this many pixels. */
  maxSide: number;
}

export type DocumentKind = 'pdf' | 'any';

/** Each gives undefined when the user cancels, and throws a `deviceError` when it fails. */
export interface Pickers {
  photo(options: PhotoOptions & { source: 'library' | 'camera' }): Promise<Photo | undefined>;
  video(options: { maxBytes: number }): Promise<Video | undefined>;
  document(options: { kind: DocumentKind; maxBytes: number }): Promise<DeviceFile | undefined>;
}

export interface TemporaryFile {
  /** For `Image`, `VideoView` and `voice.play`. */
  uri: string;
  release(): Promise<void>;
}

export interface Media {
  /** Makes bytes viewable. What is never released is wiped when the app next starts. */
  open(file: DeviceFile): Promise<TemporaryFile>;
  /** A smaller copy, for a thumbnail. */
  shrink(photo: Photo, options: PhotoOptions): Promise<Photo>;
  /** Fills its parent and starts playing, with the platform's controls. */
  VideoView: ComponentType<{ uri: string; onError?(): void }>;
}

export interface Recording {
  finish(): Promise<VoiceClip>;
  discard(): Promise<void>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  /** Called once: at the end, on `stop`, or when another clip starts. */
  onEnd(): void;
}

export interface Voice {
  /** Asks for permission if need be. Throws `microphone_denied`. */
  record(): Promise<Recording>;
  play(uri: string, listeners: PlaybackListeners): Promise<{ stop(): Promise<void> }>;
}
