import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { preserveInactiveScreenLayout } from './browser/inactiveScreens';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') preserveInactiveScreenLayout();

registerRootComponent(DevApp);
