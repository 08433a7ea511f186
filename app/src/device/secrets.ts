/** Encrypted by the phone's hardware, and never synced or restored to another phone. */
export interface Keychain {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export type BiometricKind = 'face' | 'fingerprint';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

export type BiometricResult =
  | { status: 'unlocked'; secret: string }
  /** Dismissed, not recognised or locked out. The secret is still there. */
  | { status: 'cancelled' }
  /** Nothing is guarded, or the enrolled fingerprints or faces changed and the secret is gone. */
  | { status: 'invalid' };

/** Guards one secret behind the fingerprints or faces enrolled at the time. */
export interface Biometrics {
  /** Null when the phone has no strong sensor, or nothing is enrolled. */
  kind(): Promise<BiometricKind | null>;
  /** False when the user dismisses the prompt, which only Android shows for saving. */
  guard(secret: string, prompt: BiometricPrompt): Promise<boolean>;
  unlock(prompt: BiometricPrompt): Promise<BiometricResult>;
  forget(): Promise<void>;
}

/** The cover in the app switcher needs no call: the native projects put it up. */
export interface ScreenGuard {
  /** Blanks screenshots and recordings until every caller has called the function returned to it. */
  protect(): () => void;
}
