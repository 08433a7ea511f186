import { AccountScreen } from '@/screens/Console/AccountScreen';
import { AuditLogScreen } from '@/screens/Console/AuditLogScreen';
import { ConsoleProfileRow } from '@/screens/Console/ConsoleProfileRow';
import { ConsoleScreen } from '@/screens/Console/ConsoleScreen';
import { FindAccountScreen } from '@/screens/Console/FindAccountScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Console: undefined;
    ConsoleAccounts: undefined;
    ConsoleAccount: { id: string };
    AuditLog: { query: string } | undefined;
  }
}

export const consoleFeature: AppFeature = {
  screens: {
    Console: ConsoleScreen,
    ConsoleAccounts: FindAccountScreen,
    ConsoleAccount: AccountScreen,
    AuditLog: AuditLogScreen,
  },
  ProfileRows: ConsoleProfileRow,
};
