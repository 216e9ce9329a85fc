import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { IconName } from '@/components/Icon';
import { CommunityScreen } from '@/screens/CommunityScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { JournalScreen } from '@/screens/JournalScreen';
import { MapScreen } from '@/screens/MapScreen';
import { TombstoneScreen } from '@/screens/TombstoneScreen';

import { TabBar } from './TabBar';

const ICONS_BY_ROUTE: Record<string, IconName> = {
  Home: 'home',
  Journal: 'book-open',
  Tombstone: 'tombstone',
  Map: 'globe',
  Community: 'rose',
};

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} icons={ICONS_BY_ROUTE} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Journal: JournalScreen,
    Tombstone: TombstoneScreen,
    Map: MapScreen,
    Community: CommunityScreen,
  },
});
