import type { Endpoint } from '@sycee/domain/api/endpoint';
import type { Transaction } from '@sycee/domain/api/ledger';
import type { SocketEvent } from '@sycee/domain/api/socket';
import type { Words } from '@sycee/domain/errors';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Destination, RouteName, ScreenProps, SheetProps } from '@/navigation/routes';

export interface Tab {
  name: RouteName;
  title: Words;
  icon: LucideIcon;
  Screen: ComponentType;
  /** Drawn on the icon's corner. */
  Badge?: ComponentType;
}

/** Everything that a feature adds to the signed-in app. */
export interface AppFeature {
  tab?: Tab;
  screens?: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  sheets?: { [Name in RouteName]?: ComponentType<SheetProps<Name>> };
  /** A tile beside Send and Receive. */
  homeAction?: { title: Words; icon: LucideIcon; opens: Destination };
  /** Mounted for as long as the app is unlocked and signed in. */
  Background?: ComponentType;
  /** At the top of the Wallet tab. It draws nothing when it has nothing to say. */
  HomeNotice?: ComponentType;
  /** `ListRow`s for the Profile tab and the operator console. */
  ProfileRows?: ComponentType;
  ConsoleRows?: ComponentType;
  refreshes?: { on: SocketEvent; endpoints: Endpoint[] }[];
  /** Where a scanned code or an opened link leads, if it is this feature's. */
  openLink?(text: string): Destination | undefined;
  /** Where a row of Activity leads, in place of the plain receipt. */
  openTransaction?(transaction: Transaction): Destination | undefined;
}
