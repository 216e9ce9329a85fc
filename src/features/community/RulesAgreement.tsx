import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/features/account/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { CommunityRules } from './CommunityRules';

export function RulesAgreement(): ReactNode {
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
      <Hero title="Before you share" message="Everyone reading is hurting too." />
      <CommunityRules />
    </Screen>
  );
}
