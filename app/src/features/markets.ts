import ChartLine from 'lucide-react-native/icons/chart-line';
import { CoinScreen } from '@/screens/Coin/CoinScreen';
import { MarketsScreen } from '@/screens/Markets/MarketsScreen';
import { RateScreen } from '@/screens/Rates/RateScreen';
import { RatesConsoleRow, RatesScreen } from '@/screens/Rates/RatesScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Markets: undefined;
    Coin: { id: string };
    ConsoleRates: undefined;
    ConsoleRate: { id: string };
  }
}

export const marketsFeature: AppFeature = {
  tab: {
    name: 'Markets',
    title: { en: 'Markets', zh: '行情' },
    icon: ChartLine,
    Screen: MarketsScreen,
  },
  screens: { Coin: CoinScreen, ConsoleRates: RatesScreen, ConsoleRate: RateScreen },
  ConsoleRows: RatesConsoleRow,
};
