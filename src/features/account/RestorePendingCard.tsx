import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Replaces an empty state while the first download of an existing account is interrupted. */
export function RestorePendingCard(): ReactNode {
  const navigation = useNavigation();
  const { syncEngine } = useUserData();
  const retry = useAsyncAction(() => syncEngine.requestSync());

  return (
    <Card gap="sm">
      <Column gap="xs" style={{ alignItems: 'center' }}>
        <IconBadge icon="download-cloud" />
        <ThemedText role="heading" variant="heading" align="center">
          Your journal is still on its way.
        </ThemedText>
        <ThemedText variant="small" color="textSecondary" align="center">
          We’ll bring it back as soon as we can connect. You can write while you wait.
        </ThemedText>
      </Column>
      <Button label="Try again" isLoading={retry.isRunning} onPress={retry.run} />
      <Button
        label="Write a new entry"
        icon="feather"
        variant="secondary"
        onPress={() => navigation.navigate('EntryEditor', {})}
      />
    </Card>
  );
}
