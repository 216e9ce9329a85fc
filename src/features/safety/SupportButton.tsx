import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';

export function SupportButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="life-buoy"
      accessibilityLabel="Get help"
      onPress={() => navigation.navigate('Support', {})}
    />
  );
}
