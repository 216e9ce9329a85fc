import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { detectRisk } from '@/features/safety/detectRisk';
import { useActiveDates, useStrength } from '@/features/strength/useStrength';
import { useIsNarrowWindow, useIsSingleColumn } from '@/hooks/useWindowLayout';
import { sizes, spacing, useTheme } from '@/theme';

import { BurialCaption } from './BurialCaption';
import type { BuriedItemRecord } from './buriedItems';
import { NewStageMessage } from './NewStageMessage';
import { PaperCard } from './PaperCard';
import { MAX_INSCRIPTION_COUNT } from './scene/layOutInscriptions';
import { StoneScene } from './scene/StoneScene';
import { StageProgress } from './StageProgress';
import { STAGE_NAMES } from './stages';
import { useStageGrowth } from './useStageGrowth';

interface StoneOverviewProps {
  items: BuriedItemRecord[];
  /** The item whose burial is playing. */
  burialItem: BuriedItemRecord | undefined;
  onBurialEnd: () => void;
}

/** Omits flagged labels, which would read as the user's own epitaph. The list still shows them. */
function selectEngravedLabels(items: readonly BuriedItemRecord[]): string[] {
  return items
    .slice(0, MAX_INSCRIPTION_COUNT)
    .map(({ data }) => data.label)
    .filter((label) => detectRisk(label) === null);
}

/** Everything above the list: the title, the scene, the progress and the main action. */
export function StoneOverview({ items, burialItem, onBurialEnd }: StoneOverviewProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const isSingleColumn = useIsSingleColumn();
  const isFocused = useIsFocused();
  const { tombstoneStage: stage } = useStrength();
  const activeDayCount = useActiveDates().length;
  const { previousStage, markStageSeen } = useStageGrowth();

  // The message outlasts the animation: it stays until the screen loses focus.
  const [isStageNew, setIsStageNew] = useState(false);
  const shouldShowMessage = isFocused && (isStageNew || previousStage !== null);
  if (shouldShowMessage !== isStageNew) setIsStageNew(shouldShowMessage);

  // At a large font scale the caption would push Skip under the tab bar, so Skip comes first.
  const flexDirection = burialItem && isSingleColumn ? 'column-reverse' : 'column';

  function renderStatus(): ReactNode {
    if (burialItem) return <BurialCaption />;
    if (isStageNew) return <NewStageMessage activeDayCount={activeDayCount} />;
    return <StageProgress stage={stage} activeDayCount={activeDayCount} />;
  }

  return (
    <Column>
      <Row
        justify="space-between"
        wrap
        style={{ minHeight: sizes.touchTarget, alignContent: 'center' }}
      >
        <ThemedText role="heading" variant={isNarrow ? 'subtitle' : 'title'}>
          Your stone
        </ThemedText>
        <Chip label={`Stage ${stage} · ${STAGE_NAMES[stage]}`} tint={colors.success} />
      </Row>
      <StoneScene
        stage={stage}
        labels={selectEngravedLabels(items)}
        itemCount={items.length}
        burialContent={burialItem && <PaperCard {...burialItem.data} />}
        onBurialEnd={onBurialEnd}
        previousStage={previousStage}
        onGrowthEnd={markStageSeen}
      />
      <Column gap="sm" style={{ flexDirection, paddingTop: spacing.xxs }}>
        {renderStatus()}
        {burialItem ? (
          <Button label="Skip" variant="secondary" onPress={onBurialEnd} />
        ) : (
          <Button label="Bury something" onPress={() => navigation.navigate('Bury', {})} />
        )}
      </Column>
    </Column>
  );
}
