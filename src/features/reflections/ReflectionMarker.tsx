import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useRecords } from '@/features/sync/UserDataContext';

export function ReflectionMarker({ entryId }: { entryId: string }): ReactNode {
  const reflections = [...useRecords('reflection').values()];
  if (!reflections.some(({ data }) => data.entryId === entryId)) return null;
  return (
    <View accessible role="img" aria-label="Has a reflection">
      <Icon name="reflection" size={17} color="textSecondary" />
    </View>
  );
}
