import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';
import { ThemeProvider } from '@/theme';

import { appState } from './devControls';
import { DevMenu } from './DevMenu';
import { devServices } from './devServices';

// Automated browsers take the screenshots, which must not show the menu.
const isMenuAvailable = Platform.OS !== 'web' || !navigator.webdriver;

export function DevApp(): ReactNode {
  const { isRunning } = useStore(appState);
  return (
    <View style={{ flex: 1 }}>
      {isRunning && <App services={devServices} />}
      {isMenuAvailable && (
        <ThemeProvider>
          <DevMenu />
        </ThemeProvider>
      )}
    </View>
  );
}
