import { EditLoginScreen } from './EditLoginScreen.tsx';
import { IssuedPasswordScreen } from './IssuedPasswordScreen.tsx';
import { LoginScreen } from './LoginScreen.tsx';
import { NewLoginScreen } from './NewLoginScreen.tsx';
import { PeopleScreen } from './PeopleScreen.tsx';

export const peopleScreens = {
  People: PeopleScreen,
  Login: LoginScreen,
  NewLogin: NewLoginScreen,
  EditLogin: EditLoginScreen,
  IssuedPassword: IssuedPasswordScreen,
};
