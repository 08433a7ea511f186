import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What no library offers. Written in `SafeguardsModule.kt` and `RCTSafeguards.mm`. */
export interface Spec extends TurboModule {
  /** Unlike `performance.now()`, this runs while the phone sleeps, as auto-lock needs. */
  uptimeMs(): number;
  copySecret(text: string, seconds: number): void;
  /** Notes which fingerprints are enrolled. iOS needs no note: its keychain checks by itself. */
  rememberEnrolment(): Promise<void>;
  hasEnrolmentChanged(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Safeguards');
