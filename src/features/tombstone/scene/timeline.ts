import { clampValue } from '@/utils/numbers';

/** The start and the end of one step of an animation, in milliseconds. */
export type Phase = readonly [startMs: number, endMs: number];

export const BURIAL_PHASES = {
  appear: [150, 500],
  fold: [1150, 1550],
  descend: [1500, 2000],
  sink: [1950, 2200],
  cover: [2050, 2300],
  settle: [2300, 2800],
  petals: [1900, 3600],
  bloom: [2450, 3100],
  engrave: [2750, 3500],
} as const satisfies Record<string, Phase>;

export const GROWTH_PHASES = {
  // The old inscriptions go first, because the next stage lays them out differently.
  erase: [100, 500],
  fadeIn: [500, 1700],
  fadeOut: [1300, 1900],
  glow: [200, 2600],
  petals: [900, 2800],
} as const satisfies Record<string, Phase>;

export interface Timeline {
  durationMs: number;
  hapticTimesMs: readonly number[];
}

export const BURIAL_TIMELINE: Timeline = {
  durationMs: BURIAL_PHASES.petals[1],
  hapticTimesMs: [BURIAL_PHASES.fold[1], BURIAL_PHASES.sink[1], BURIAL_PHASES.bloom[1]],
};

export const GROWTH_TIMELINE: Timeline = {
  durationMs: GROWTH_PHASES.petals[1],
  hapticTimesMs: [GROWTH_PHASES.fadeOut[0]],
};

/** 0 before `phase`, 1 after it, and linear in between. */
export function getLinearProgress(elapsedMs: number, phase: Phase): number {
  'worklet';
  return clampValue((elapsedMs - phase[0]) / (phase[1] - phase[0]), 0, 1);
}

/** `getLinearProgress` with smoothstep easing. */
export function getEasedProgress(elapsedMs: number, phase: Phase): number {
  'worklet';
  const progress = getLinearProgress(elapsedMs, phase);
  return progress * progress * (3 - 2 * progress);
}

/** 0 outside `phase` and 1 at its midpoint. */
export function getPulseProgress(elapsedMs: number, phase: Phase): number {
  'worklet';
  const progress = getLinearProgress(elapsedMs, phase);
  return 4 * progress * (1 - progress);
}
