import { accountUpdated } from '@sycee/domain/api/auth';
import { getMyKyc } from '@sycee/domain/api/kyc';
import { KycScreen } from '@/screens/Kyc/KycScreen';
import { KycConsoleRows, KycProfileRow } from '@/screens/Kyc/rows';
import { KycFormScreen } from '@/screens/KycForm/KycFormScreen';
import { KycQueueScreen } from '@/screens/KycQueue/KycQueueScreen';
import { ScreeningScreen } from '@/screens/Screening/ScreeningScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Kyc: undefined;
    KycForm: undefined;
    KycQueue: { userId: string } | undefined;
    Screening: undefined;
  }
}

export const kycFeature: AppFeature = {
  screens: {
    Kyc: KycScreen,
    KycForm: KycFormScreen,
    KycQueue: KycQueueScreen,
    Screening: ScreeningScreen,
  },
  ProfileRows: KycProfileRow,
  ConsoleRows: KycConsoleRows,
  refreshes: [{ on: accountUpdated, endpoints: [getMyKyc] }],
};
