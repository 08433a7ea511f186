import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain';
import type { BiometricResult, Biometrics } from '../secrets';
import { codeOf } from './error-code';
import Safeguards from './specs/NativeSafeguards';

const item = { service: 'sycee.biometrics', accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET };

async function forget() {
  await resetGenericPassword(item);
}

async function invalidate(): Promise<BiometricResult> {
  await forget();
  return { status: 'invalid' };
}

export const biometrics: Biometrics = {
  async kind() {
    const type = await getSupportedBiometryType();
    if (!type) return null;
    return type === BIOMETRY_TYPE.TOUCH_ID || type === BIOMETRY_TYPE.FINGERPRINT
      ? 'fingerprint'
      : 'face';
  },

  async guard(secret, prompt) {
    await forget();
    try {
      await Safeguards.rememberEnrolment();
      const saved = await setGenericPassword('sycee', secret, {
        ...item,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
        authenticationPrompt: prompt,
      });
      return saved !== false;
    } catch (error) {
      if (codeOf(error) === ERROR_CODE.AUTH_CANCELED) return false;
      throw error;
    }
  },

  async unlock(prompt) {
    try {
      // On Android the library's key outlives a newly enrolled fingerprint, which could then use it.
      if (await Safeguards.hasEnrolmentChanged()) return invalidate();
      const found = await getGenericPassword({ ...item, authenticationPrompt: prompt });
      return found ? { status: 'unlocked', secret: found.password } : invalidate();
    } catch (error) {
      return codeOf(error) === ERROR_CODE.AUTH_INVALIDATED ? invalidate() : { status: 'cancelled' };
    }
  },

  forget,
};
