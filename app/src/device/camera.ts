import type { ComponentType, Ref } from 'react';
import type { Photo, PhotoOptions } from './media';

export interface SelfieCamera {
  capture(options: PhotoOptions): Promise<Photo>;
}

/** Both views fill their parent. Mount them only once permission is given. */
export interface Camera {
  /** False when refused, or when there is no camera. */
  requestPermission(): Promise<boolean>;
  /** Reports a code once, and again only after another code or a pause. */
  QrScanner: ComponentType<{ onCode(text: string): void }>;
  /** Null when the photo holds no code; undefined when the user cancels. */
  readQrFromPhoto(): Promise<string | null | undefined>;
  SelfieView: ComponentType<{ ref: Ref<SelfieCamera> }>;
}
