import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { RefusedNameCard } from '@/features/account/RefusedNameCard';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { RestoreProgress } from '@/features/account/RestoreProgress';
import { SaveKeyCard } from '@/features/account/SaveKeyCard';
import { FirstEntryCard } from '@/features/home/FirstEntryCard';
import { FirstVisitCards } from '@/features/home/FirstVisitCards';
import { HomeHeader } from '@/features/home/HomeHeader';
import { HopefulNote } from '@/features/home/HopefulNote';
import { PatternsCard } from '@/features/insights/PatternsCard';
import { BeforeYouTextCard } from '@/features/noContact/BeforeYouTextCard';
import { StrengthCard } from '@/features/strength/StrengthCard';
import { useActiveDates } from '@/features/strength/useStrength';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { useRecords } from '@/features/sync/UserDataContext';
import { StonePreviewCard } from '@/features/tombstone/StonePreviewCard';
import { useIdleEffect } from '@/hooks/useIdleEffect';
import { spacing } from '@/theme';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const hasActivity = useActiveDates().length > 0;
  const hasEntries = useRecords('entry').size > 0;
  const isLoading = useIsRestoring();
  const isRestorePending = useIsRestorePending();
  const isFirstVisit = !hasActivity && !isLoading && !isRestorePending;

  // The Journal is the usual next screen, and a list's first layout takes several render passes.
  useIdleEffect(() => navigation.dispatch(CommonActions.preload('Journal')));

  return (
    <Screen
      header={
        <>
          <HomeHeader isFirstVisit={isFirstVisit} />
          <ConnectionBanner />
        </>
      }
    >
      {isLoading ? (
        <RestoreProgress />
      ) : (
        // A fade would start only after the launch's effects, and leave Home blank until then.
        <Entrance hasFade={false} style={{ gap: spacing.sm }}>
          <RefusedNameCard />
          {isRestorePending && <RestorePendingCard />}
          {isRestorePending && !hasActivity && (
            <Button
              label="Check in"
              icon="heart"
              variant="secondary"
              onPress={() => navigation.navigate('CheckIn')}
            />
          )}
          {isFirstVisit && <FirstVisitCards />}
          {hasActivity && (
            <>
              <StrengthCard hasEntries={hasEntries} />
              <SaveKeyCard />
              {!hasEntries && !isRestorePending && <FirstEntryCard />}
              <StonePreviewCard />
            </>
          )}
          <HopefulNote />
          <Row gap="sm">
            <BeforeYouTextCard />
            <PatternsCard />
          </Row>
        </Entrance>
      )}
    </Screen>
  );
}
