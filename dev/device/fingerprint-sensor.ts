import type { Biometrics } from '../../app/src/device/secrets';
import type { Storage } from '../../app/src/device/system';

/**
 * A sensor whose state tests and the dev panel can write. `enrolled` names the set of fingerprints
 * (absent: none), and while `refusing` is present every prompt is dismissed.
 */
export function fingerprintSensor(state: Storage): Biometrics {
  const touched = async () => (await state.get('refusing')) === null;
  const forget = () => state.remove('secret');

  return {
    kind: async () => ((await state.get('enrolled')) === null ? null : 'fingerprint'),
    async guard(secret) {
      const enrolled = await state.get('enrolled');
      if (enrolled === null || !(await touched())) return false;
      await state.set('guarded-by', enrolled);
      await state.set('secret', secret);
      return true;
    },
    async unlock() {
      if ((await state.get('guarded-by')) !== (await state.get('enrolled'))) await forget();
      const secret = await state.get('secret');
      if (secret === null) return { status: 'invalid' };
      return (await touched()) ? { status: 'unlocked', secret } : { status: 'cancelled' };
    },
    forget,
  };
}
