import { AssetScreen } from '@/screens/CustodyConsole/AssetScreen';
import { AssetsScreen } from '@/screens/CustodyConsole/AssetsScreen';
import { CustodyConsoleRows } from '@/screens/CustodyConsole/CustodyConsoleRows';
import { IncidentsScreen } from '@/screens/CustodyConsole/IncidentsScreen';
import { ReviewsScreen } from '@/screens/CustodyConsole/ReviewsScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    WithdrawalReviews: undefined;
    Incidents: undefined;
    ConsoleAssets: undefined;
    ConsoleAsset: { id: string };
  }
}

export const custodyFeature: AppFeature = {
  screens: {
    WithdrawalReviews: ReviewsScreen,
    Incidents: IncidentsScreen,
    ConsoleAssets: AssetsScreen,
    ConsoleAsset: AssetScreen,
  },
  ConsoleRows: CustodyConsoleRows,
};
