import User from 'lucide-react-native/icons/user';
import { AccountSync } from '@/core/auth/AccountSync';
import { AccountsSheet } from '@/screens/Accounts/AccountsSheet';
import { ImportWalletScreen, NewWalletScreen } from '@/screens/Accounts/AddWalletScreens';
import { RemoveAccountScreen } from '@/screens/Accounts/RemoveAccountScreen';
import { ChangeEmailScreen } from '@/screens/Profile/ChangeEmailScreen';
import { ChangePinScreen } from '@/screens/Profile/ChangePinScreen';
import { SignInNotices } from '@/screens/Profile/components/SignInNotices';
import { IdentityScreen } from '@/screens/Profile/IdentityScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { SessionsScreen } from '@/screens/Profile/SessionsScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Profile: undefined;
    Accounts: undefined;
    NewWallet: undefined;
    ImportWallet: undefined;
    RemoveAccount: { accountId: string };
    ChangePin: undefined;
    ChangeEmail: undefined;
    Sessions: undefined;
    Identity: undefined;
  }
}

export const accountFeature: AppFeature = {
  tab: { name: 'Profile', title: { en: 'Profile', zh: '我的' }, icon: User, Screen: ProfileScreen },
  sheets: { Accounts: AccountsSheet },
  screens: {
    NewWallet: NewWalletScreen,
    ImportWallet: ImportWalletScreen,
    RemoveAccount: RemoveAccountScreen,
    ChangePin: ChangePinScreen,
    ChangeEmail: ChangeEmailScreen,
    Sessions: SessionsScreen,
    Identity: IdentityScreen,
  },
  Background: AccountSync,
  HomeNotice: SignInNotices,
};
