import { PlatformAccountsScreen } from './PlatformAccountsScreen.tsx';

export const platformAccountScreens = { PlatformAccounts: PlatformAccountsScreen };
