import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { StorageGate } from '@/components/StorageGate';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ProfileContext, SessionContext } from '@/features/account/SessionContext';
import { SessionManager } from '@/features/account/SessionManager';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { ThemeProvider } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';
import { ignoreError } from '@/utils/ignoreError';

import { SignedInApp } from './SignedInApp';

void preventAutoHideAsync();

// The files load while the providers start. After a failure the system font is still usable.
const fontLoadPromise = loadFonts(fontAssets).catch(ignoreError);

async function openSession(services: Services): Promise<SessionManager> {
  const [session] = await Promise.all([
    SessionManager.open(services),
    fontLoadPromise,
    // An export is kept until now, because its receiver can read it after the share sheet closes.
    Promise.resolve()
      .then(() => services.sharing.deleteArchives())
      .catch(ignoreError),
  ]);
  return session;
}

function SessionRoot({ session }: { session: SessionManager }): ReactNode {
  const profile = useStore(session.state, (state) => state.profile);
  return (
    <SessionContext value={session}>
      <ProfileContext value={profile}>
        {profile ? <SignedInApp key={profile.id} userId={profile.id} /> : <RootNavigator />}
      </ProfileContext>
    </SessionContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <StorageGate openResource={() => openSession(services)}>
                  {(session) => <SessionRoot session={session} />}
                </StorageGate>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
