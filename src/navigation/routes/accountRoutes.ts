import { SessionExpiredScreen } from '@/screens/SessionExpiredScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { UnderageScreen } from '@/screens/UnderageScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

export const signedOutRoutes = {
  Welcome: WelcomeScreen,
  Underage: UnderageScreen,
  SignIn: SignInScreen,
};

export const accountRoutes = {
  SessionExpired: SessionExpiredScreen,
};
