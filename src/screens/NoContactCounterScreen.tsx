import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { DateTimeRow } from '@/components/DateTimeRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column } from '@/components/Flex';
import { Hero } from '@/components/Hero';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useConfirm } from '@/contexts/DialogContext';
import { restartCounter, stopCounter } from '@/features/noContact/plan';
import { PlanLoadingState } from '@/features/noContact/PlanLoadingState';
import { StreakSummary } from '@/features/noContact/StreakSummary';
import { useNoContactPlan } from '@/features/noContact/useNoContactPlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { toLocalDate } from '@/utils/dates';

export function NoContactCounterScreen(): ReactNode {
  const confirm = useConfirm();
  const today = useToday();
  const { plan, isLoaded, updatePlan } = useNoContactPlan();
  const { startDate } = plan;
  const update = useAsyncAction(updatePlan);
  const header = <ScreenHeader title="Days of space" />;

  const reset = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Begin again today?',
      message: 'Reaching out is human, and it undoes nothing. We’ll keep your longest run.',
      confirmLabel: 'Begin today',
      cancelLabel: 'Keep counting',
    });
    if (isConfirmed) await updatePlan((latestPlan) => restartCounter(latestPlan, today));
  });

  function toggleCounter(isOn: boolean): void {
    const getChanges = isOn ? restartCounter : stopCounter;
    update.run((latestPlan) => getChanges(latestPlan, today));
  }

  if (!isLoaded) {
    return (
      <Screen header={header}>
        <PlanLoadingState />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        {startDate ? (
          <StreakSummary plan={plan} />
        ) : (
          <Hero
            title="Only if it helps."
            message="Count the days since you last reached out. If you need to stay in touch, leave this off."
          />
        )}
      </Column>
      <ErrorBanner error={update.error ?? reset.error} />
      <ListGroup>
        {startDate && (
          <DateTimeRow
            label="Start date"
            mode="date"
            value={parseISO(startDate)}
            maximumDate={parseISO(today)}
            onChange={(date) => update.run(() => ({ startDate: toLocalDate(date) }))}
          />
        )}
        {startDate && <LinkRow icon="rotate-ccw" label="Begin again" onPress={reset.run} />}
        <SwitchRow
          icon="sunrise"
          label="Count my days"
          isOn={startDate !== null}
          onChange={toggleCounter}
        />
      </ListGroup>
    </Screen>
  );
}
