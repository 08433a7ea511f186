import {
  DEX_REFERENCE_PREFIX,
  dexOrderUpdated,
  getDexOrder,
  getOrderFacts,
  listDexOrders,
  quoteDex,
} from '@sycee/domain/api/dex';
import { walletUpdated } from '@sycee/domain/api/wallets';
import { DexOrderScreen } from '@/screens/DexOrderScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    DexOrder: { id: string };
  }
}

export const dexFeature: AppFeature = {
  screens: { DexOrder: DexOrderScreen },
  refreshes: [
    { on: dexOrderUpdated, endpoints: [listDexOrders, getDexOrder, getOrderFacts] },
    { on: walletUpdated, endpoints: [quoteDex, getOrderFacts] },
  ],
  openTransaction: ({ reference }) =>
    reference?.startsWith(DEX_REFERENCE_PREFIX)
      ? ['DexOrder', { id: reference.slice(DEX_REFERENCE_PREFIX.length) }]
      : undefined,
};
