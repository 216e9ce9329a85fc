import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { DialogProvider } from '@/contexts/DialogContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useTheme } from '@/theme';

import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.backdrop[0] },
  };

  return (
    <ToastProvider>
      <DialogProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <Navigation ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen} />
      </DialogProvider>
    </ToastProvider>
  );
}
