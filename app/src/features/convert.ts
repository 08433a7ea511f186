import { getConvertTerms, listConversions, quoteConversion } from '@sycee/domain/api/convert';
import { ledgerUpdated } from '@sycee/domain/api/ledger';
import type { Side } from '@sycee/domain/convert/deal';
import { ConversionsScreen } from '@/screens/Conversions/ConversionsScreen';
import { ReceiptScreen } from '@/screens/Conversions/ReceiptScreen';
import { ConvertScreen } from '@/screens/Convert/ConvertScreen';
import { CashScreen } from '@/screens/ConvertConsole/CashScreen';
import { ConvertConsoleRows } from '@/screens/ConvertConsole/ConvertConsoleRows';
import { PolicyScreen } from '@/screens/ConvertConsole/PolicyScreen';
import { RecordCashSheet } from '@/screens/ConvertConsole/RecordCashSheet';
import { ConvertFromWalletScreen } from '@/screens/ConvertFromWallet/ConvertFromWalletScreen';
import { MoveNotice } from '@/screens/ConvertFromWallet/MoveNotice';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    /** `amount` is of the asset. */
    Convert: { asset?: string; fiat?: string; side?: Side; amount?: string } | undefined;
    ConvertFromWallet: undefined;
    Conversions: undefined;
    ConversionReceipt: { id: string };
    ConsoleConvertPolicy: undefined;
    ConsoleCash: undefined;
    RecordCash: { fiat: string };
  }
}

export const convertFeature: AppFeature = {
  screens: {
    Convert: ConvertScreen,
    ConvertFromWallet: ConvertFromWalletScreen,
    Conversions: ConversionsScreen,
    ConversionReceipt: ReceiptScreen,
    ConsoleConvertPolicy: PolicyScreen,
    ConsoleCash: CashScreen,
  },
  sheets: { RecordCash: RecordCashSheet },
  HomeNotice: MoveNotice,
  ConsoleRows: ConvertConsoleRows,
  refreshes: [
    { on: ledgerUpdated, endpoints: [getConvertTerms, listConversions, quoteConversion] },
  ],
  openTransaction: ({ type, id }) =>
    type === 'convert' ? ['ConversionReceipt', { id }] : undefined,
};
