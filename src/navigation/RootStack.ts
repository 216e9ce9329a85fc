import type { StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { use } from 'react';

import { ProfileContext } from '@/features/account/SessionContext';
import { OnboardingScreen } from '@/screens/OnboardingScreen';

import { MainTabs } from './MainTabs';
import { accountRoutes, signedOutRoutes } from './routes/accountRoutes';
import { calendarRoutes } from './routes/calendarRoutes';
import { communityRoutes } from './routes/communityRoutes';
import { journalRoutes } from './routes/journalRoutes';
import { legalRoutes } from './routes/legalRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { mediaRoutes } from './routes/mediaRoutes';
import { noContactRoutes } from './routes/noContactRoutes';
import { reflectionRoutes } from './routes/reflectionRoutes';
import { safetyRoutes } from './routes/safetyRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { subscriptionRoutes } from './routes/subscriptionRoutes';
import { tombstoneRoutes } from './routes/tombstoneRoutes';

function useIsSignedOut(): boolean {
  return use(ProfileContext) === null;
}

function useIsOnboarding(): boolean {
  return use(ProfileContext)?.hasCompletedOnboarding === false;
}

function useIsOnboarded(): boolean {
  return use(ProfileContext)?.hasCompletedOnboarding === true;
}

export const RootStack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutRoutes },
    Onboarding: { if: useIsOnboarding, screens: { Onboarding: OnboardingScreen } },
    SignedIn: {
      if: useIsOnboarded,
      screens: {
        Tabs: MainTabs,
        ...accountRoutes,
        ...journalRoutes,
        ...communityRoutes,
        ...mapRoutes,
        ...mediaRoutes,
        ...calendarRoutes,
        ...noContactRoutes,
        ...settingsRoutes,
        ...reflectionRoutes,
        ...subscriptionRoutes,
        ...tombstoneRoutes,
      },
    },
    // Last, because the first available screen is the initial one.
    Shared: { screens: { ...safetyRoutes, ...legalRoutes } },
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- `useNavigation` reads its types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
