import { cashOutUpdated, getCashOut, listCashOuts } from '@sycee/domain/api/cashout';
import { AddBankAccountScreen } from '@/screens/BankAccounts/AddBankAccountScreen';
import { BankAccountsScreen } from '@/screens/BankAccounts/BankAccountsScreen';
import { CashOutDetailScreen } from '@/screens/CashOut/CashOutDetailScreen';
import { CashOutScreen } from '@/screens/CashOut/CashOutScreen';
import { CashOutsScreen } from '@/screens/CashOut/CashOutsScreen';
import { CashOutConsoleRows, CashOutProfileRows } from '@/screens/CashOut/rows';
import { BatchesScreen } from '@/screens/CashOutQueue/BatchesScreen';
import { BatchScreen } from '@/screens/CashOutQueue/BatchScreen';
import { CashOutQueueScreen } from '@/screens/CashOutQueue/CashOutQueueScreen';
import { CashOutTermsScreen } from '@/screens/CashOutQueue/CashOutTermsScreen';
import { StatementScreen } from '@/screens/Statement/StatementScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    CashOut: { currency?: string } | undefined;
    CashOutDetail: { id: string };
    CashOuts: undefined;
    BankAccounts: undefined;
    AddBankAccount: { currency?: string };
    Statement: undefined;
    CashOutQueue: undefined;
    Batches: undefined;
    Batch: { id: string; reference: string };
    CashOutTerms: undefined;
  }
}

export const cashoutFeature: AppFeature = {
  screens: {
    CashOut: CashOutScreen,
    CashOutDetail: CashOutDetailScreen,
    CashOuts: CashOutsScreen,
    BankAccounts: BankAccountsScreen,
    AddBankAccount: AddBankAccountScreen,
    Statement: StatementScreen,
    CashOutQueue: CashOutQueueScreen,
    Batches: BatchesScreen,
    Batch: BatchScreen,
    CashOutTerms: CashOutTermsScreen,
  },
  ProfileRows: CashOutProfileRows,
  ConsoleRows: CashOutConsoleRows,
  refreshes: [{ on: cashOutUpdated, endpoints: [getCashOut, listCashOuts] }],
  openTransaction: ({ type, id }) => (type === 'cashout' ? ['CashOutDetail', { id }] : undefined),
};
