import { ChangePasswordScreen } from '../accounts/ChangePasswordScreen.tsx';
import { clientScreens } from '../features/clients/screens.ts';
import { companyScreens } from '../features/company/screens.ts';
import { episodeScreens } from '../features/episodes/screens.ts';
import { notificationScreens } from '../features/notifications/screens.ts';
import { peopleScreens } from '../features/people/screens.ts';
import { Shell } from '../panels/Shell.tsx';

/** A screen's name and its `StaticScreenProps` type every `navigate` call. The app opens on the first. */
export const screens = {
  Shell,
  ChangePassword: ChangePasswordScreen,
  ...clientScreens,
  ...companyScreens,
  ...episodeScreens,
  ...notificationScreens,
  ...peopleScreens,
};
