import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { EnterKeyScreen } from '@/screens/EnterKeyScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { RecoveryKeyScreen } from '@/screens/RecoveryKeyScreen';
import { SessionExpiredScreen } from '@/screens/SessionExpiredScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignOutScreen } from '@/screens/SignOutScreen';
import { UnderageScreen } from '@/screens/UnderageScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

export const signedOutRoutes = {
  Welcome: WelcomeScreen,
  Underage: UnderageScreen,
  SignIn: SignInScreen,
  EnterKey: EnterKeyScreen,
};

export const accountRoutes = {
  SessionExpired: SessionExpiredScreen,
  EnterNewKey: EnterKeyScreen,
  RecoveryKey: RecoveryKeyScreen,
  Export: ExportScreen,
  SignOut: SignOutScreen,
  DeleteAccount: DeleteAccountScreen,
};
