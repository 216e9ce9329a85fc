import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';

import { describeSubscription } from './describeSubscription';
import { useSubscription } from './useSubscription';

// On a narrower screen the text needs the rose's width.
const MIN_ROSE_SCREEN_WIDTH_PT = 350;

export function SubscriptionCard(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const subscription = useSubscription();
  const { status, openManagePage } = subscription;
  const manageButton = (
    <Button
      isCompact
      variant={status === 'active' ? 'secondary' : 'text'}
      label="Manage"
      accessibilityLabel="Manage or cancel subscription"
      onPress={openManagePage}
    />
  );

  return (
    <Card isTinted={status !== 'active'}>
      <Row gap="sm" wrap>
        {width / fontScale >= MIN_ROSE_SCREEN_WIDTH_PT && (
          <RoseArt size={44} variant={status === 'lapsed' ? 'cream' : 'pink'} />
        )}
        <Column style={styles.summary}>
          <ThemedText variant="bodyStrong">Mossrose Plus</ThemedText>
          <ThemedText variant="small" color="textSecondary">
            {describeSubscription(subscription)}
          </ThemedText>
        </Column>
        {status === 'active' ? (
          manageButton
        ) : (
          <Button
            isCompact
            label={status === 'lapsed' ? 'Renew' : 'See Plus'}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Row>
      {status === 'lapsed' && (
        <Row gap="sm">
          <ThemedText variant="small" color="textSecondary" fill>
            Your past reflections are still yours.
          </ThemedText>
          {/* After a failed payment the store keeps retrying, until the user cancels there. */}
          {manageButton}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 80 } });
