import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useSession } from '@/features/account/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsShortWindow } from '@/hooks/useWindowLayout';

import { CommunityRules } from './CommunityRules';

const MESSAGE = 'Everyone reading is hurting too.';

export function RulesAgreement(): ReactNode {
  const isWindowShort = useIsShortWindow();
  const session = useSession();
  const agreement = useAsyncAction(() =>
    session.updateProfile({ hasAcceptedCommunityRules: true }),
  );
  return (
    <Screen
      header={<ScreenHeader title="Community rules" leading="close" />}
      footer={
        <>
          <ErrorBanner error={agreement.error} />
          <Button label="I agree" onPress={agreement.run} />
        </>
      }
    >
      {isWindowShort ? (
        <ThemedText variant="quote" align="center">
          {MESSAGE}
        </ThemedText>
      ) : (
        <Hero title="Before you share" message={MESSAGE} />
      )}
      <CommunityRules />
    </Screen>
  );
}
