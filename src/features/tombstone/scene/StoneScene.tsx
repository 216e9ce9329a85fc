import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TombstoneStage } from '@/features/strength/computeStrength';

import { BurialCard } from './BurialCard';
import { Candle } from './Candle';
import { EngravingTransition } from './EngravingTransition';
import { Fireflies } from './Fireflies';
import { Garden } from './Garden';
import { STONE_CENTER_X } from './geometry';
import { GrowthGlow } from './GrowthGlow';
import { Inscriptions, type InscriptionsProps } from './Inscriptions';
import { Petals } from './Petals';
import { RoseBed } from './RoseBed';
import { getRose } from './roses';
import { StageLayer } from './StageLayer';
import { StoneArtwork } from './StoneArtwork';
import { BURIAL_PHASES, BURIAL_TIMELINE, GROWTH_PHASES, GROWTH_TIMELINE } from './timeline';
import { useTimeline } from './useTimeline';

const STONE_BASE = { x: STONE_CENTER_X, y: 350 };

interface StoneSceneProps extends InscriptionsProps {
  itemCount: number;
  /** Plays the burial of the first label, with this content on the card. */
  burialContent: ReactNode;
  onBurialEnd: () => void;
  /** Plays the cross-fade from this stage to `stage`, after any burial. */
  previousStage: TombstoneStage | null;
  onGrowthEnd: () => void;
}

export function StoneScene({
  stage,
  labels,
  itemCount,
  burialContent,
  onBurialEnd,
  previousStage,
  onGrowthEnd,
}: StoneSceneProps): ReactNode {
  const isFocused = useIsFocused();
  const isBurying = Boolean(burialContent);
  const isGrowing = previousStage !== null && !isBurying;
  const burialMs = useTimeline(BURIAL_TIMELINE, isFocused && isBurying, onBurialEnd);
  const growthMs = useTimeline(GROWTH_TIMELINE, isFocused && isGrowing, onGrowthEnd);
  const newRose = isBurying ? getRose(itemCount - 1) : null;

  function renderStone(layerStage: TombstoneStage): ReactNode {
    return (
      <>
        <StoneArtwork stage={layerStage} />
        <StageLayer fade={layerStage === previousStage ? 'erase' : 'none'} elapsedMs={growthMs}>
          {isBurying ? (
            <EngravingTransition stage={layerStage} labels={labels} elapsedMs={burialMs} />
          ) : (
            <Inscriptions stage={layerStage} labels={labels} />
          )}
        </StageLayer>
      </>
    );
  }

  return (
    <Garden>
      {isGrowing && <GrowthGlow elapsedMs={growthMs} />}
      {previousStage !== null && (
        <StageLayer key={previousStage} fade="out" elapsedMs={growthMs}>
          {renderStone(previousStage)}
        </StageLayer>
      )}
      <StageLayer key={stage} fade={previousStage === null ? 'none' : 'in'} elapsedMs={growthMs}>
        {renderStone(stage)}
      </StageLayer>
      <Candle />
      <Fireflies stage={stage} />
      {newRose && (
        <BurialCard target={newRose} elapsedMs={burialMs}>
          {burialContent}
        </BurialCard>
      )}
      <RoseBed itemCount={itemCount} openingRose={newRose} elapsedMs={burialMs} />
      {newRose && (
        <Petals
          elapsedMs={burialMs}
          phase={BURIAL_PHASES.petals}
          target={newRose}
          spreadWidth={150}
        />
      )}
      {isGrowing && (
        <Petals
          elapsedMs={growthMs}
          phase={GROWTH_PHASES.petals}
          target={STONE_BASE}
          spreadWidth={320}
        />
      )}
    </Garden>
  );
}
