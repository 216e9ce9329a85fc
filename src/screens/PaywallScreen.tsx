import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { PlusBenefits } from '@/features/subscription/PlusBenefits';
import { PurchaseOffer } from '@/features/subscription/PurchaseOffer';
import { RenewalTerms } from '@/features/subscription/RenewalTerms';
import { SubscribedView } from '@/features/subscription/SubscribedView';
import { useCheckout } from '@/features/subscription/useCheckout';
import { useEntitlementCheck } from '@/features/subscription/useEntitlement';
import { useSubscription } from '@/features/subscription/useSubscription';

export function PaywallScreen(): ReactNode {
  const { status } = useSubscription();
  const checkout = useCheckout();
  const checkEntitlement = useEffectEvent(useEntitlementCheck());

  // A pending or timed-out purchase may have completed by the time the user leaves.
  useEffect(() => () => checkEntitlement(), []);

  if (status === 'active') return <SubscribedView />;

  return (
    <Screen
      header={
        <ScreenHeader leading="close">
          <Button
            variant="text"
            label="Restore"
            isLoading={checkout.runningMethod === 'restore'}
            isDisabled={checkout.runningMethod !== null}
            onPress={() => checkout.startCheckout('restore')}
          />
        </ScreenHeader>
      }
      footer={
        <Column gap="xs">
          <PurchaseOffer checkout={checkout} />
          <RenewalTerms />
        </Column>
      }
    >
      <Hero eyebrow="Mossrose Plus" title="Hear what your own words are telling you." />
      <Entrance groupIndex={1}>
        <Column gap="sm">
          <PlusBenefits />
          <ThemedText variant="small" color="textSecondary" align="center">
            Your journal, stone and community stay free.
          </ThemedText>
        </Column>
      </Entrance>
    </Screen>
  );
}
