/** Not encrypted: never for secrets. */
export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** For what is too large for `Storage`. Kept across restarts, not encrypted. Names match `[a-z0-9.-]+`. */
export interface Files {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface Locale {
  language(): 'en' | 'zh';
  /** The ISO 4217 code of the phone's region, in capitals. */
  currency(): string;
}

export const copiedSecretSeconds = 60;

export interface Clipboard {
  write(text: string): Promise<void>;
  /** Kept out of previews and other devices, and removed after `copiedSecretSeconds`. */
  writeSecret(text: string): Promise<void>;
  read(): Promise<string>;
}

export interface Position {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
}

export interface Location {
  /** Asks for permission if need be. Throws `location_denied` or `location_unavailable`. */
  current(): Promise<Position>;
}

/** Days are calendar days with no time zone, written `YYYY-MM-DD`. */
export interface DatePickerProps {
  open: boolean;
  value: string;
  min?: string;
  max?: string;
  language: 'en' | 'zh';
  dark: boolean;
  labels: { title: string; confirm: string; cancel: string };
  onPick(day: string): void;
  onCancel(): void;
}
