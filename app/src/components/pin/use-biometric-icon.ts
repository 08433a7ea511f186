import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useServices } from '@/core/services-context';
import type { BiometricKind } from '@/device/secrets';

export const biometricIcons = { face: ScanFace, fingerprint: Fingerprint };

/** Undefined on a phone with no enrolled face or fingerprint. */
export function useBiometricIcon() {
  const { biometrics } = useServices().device;
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => void biometrics.kind().then(setKind), [biometrics]);
  return kind ? biometricIcons[kind] : undefined;
}
