import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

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
import { useIsShortWindow } from '@/hooks/useWindowLayout';

// With larger text a fixed footer can be taller than the screen.
const MAX_FIXED_FOOTER_FONT_SCALE = 1.4;
const HEADLINE = 'Hear what your own words are telling you.';

export function PaywallScreen(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasHero = !useIsShortWindow();
  const { status } = useSubscription();
  const checkout = useCheckout();
  const checkEntitlement = useEffectEvent(useEntitlementCheck());

  // A pending or timed-out purchase may have completed by the time the user leaves.
  useEffect(() => () => checkEntitlement(), []);

  if (status === 'active') return <SubscribedView />;

  const hasFixedFooter = fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const offer = (
    <Column gap="xs">
      <PurchaseOffer checkout={checkout} />
      <RenewalTerms />
    </Column>
  );

  return (
    <Screen
      header={
        <ScreenHeader leading="close" title={hasHero ? undefined : 'Mossrose Plus'}>
          <Button
            variant="text"
            label="Restore"
            isLoading={checkout.runningMethod === 'restore'}
            isDisabled={checkout.runningMethod !== null}
            onPress={() => checkout.startCheckout('restore')}
          />
        </ScreenHeader>
      }
      footer={hasFixedFooter && offer}
      contentStyle={!hasHero && { justifyContent: 'center' }}
    >
      {hasHero ? (
        <Hero eyebrow="Mossrose Plus" title={HEADLINE} />
      ) : (
        <ThemedText variant="quote" align="center">
          {HEADLINE}
        </ThemedText>
      )}
      <Entrance groupIndex={1}>
        <Column gap="sm">
          <PlusBenefits />
          <ThemedText variant="small" color="textSecondary" align="center">
            Your journal, stone and community stay free.
          </ThemedText>
        </Column>
      </Entrance>
      {!hasFixedFooter && offer}
    </Screen>
  );
}
