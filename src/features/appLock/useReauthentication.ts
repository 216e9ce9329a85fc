import { useAppLock } from './AppLockContext';

/**
 * Returns a function that resolves to whether a sensitive action may proceed. It asks for biometrics
 * or the passcode while the app lock is on, and never rejects.
 */
export function useReauthentication(): () => Promise<boolean> {
  const appLock = useAppLock();
  return () => appLock.reauthenticateOwner();
}
