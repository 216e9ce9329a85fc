import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';

export function SettingsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      accessibilityLabel="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
