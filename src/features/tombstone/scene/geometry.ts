/** Positions and sizes in the units of the artwork's view box. */
import type { ViewStyle } from 'react-native';

import type { TombstoneStage } from '@/features/strength/computeStrength';
import type { Point } from '@/utils/Point';

export const CANVAS_WIDTH = 393;
export const CANVAS_HEIGHT = 430;
export const STONE_CENTER_X = 196;

/** The band that takes up layout space. Above it is empty sky, and below it the ground fades out. */
export const SCENE_TOP = 70;
export const SCENE_HEIGHT = 342;

export const CANDLE_BASE: Point = { x: 158, y: 372 };

export const CARD_WIDTH = 204;
export const CARD_HEIGHT = 140;
export const CARD_RADIUS = 10;

export interface InscriptionArea {
  top: number;
  width: number;
  height: number;
}

/** The part of each stone's face that the heart, the vines and the candle leave clear. */
export const INSCRIPTION_AREAS: Record<TombstoneStage, InscriptionArea> = {
  1: { top: 254, width: 100, height: 76 },
  2: { top: 258, width: 102, height: 76 },
  3: { top: 229, width: 112, height: 96 },
  4: { top: 211, width: 114, height: 102 },
  5: { top: 189, width: 128, height: 120 },
};

/** The style of a `width` by `height` view whose center is at `center`. */
export function buildCenteredStyle(center: Point, width: number, height = width): ViewStyle {
  return {
    position: 'absolute',
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
  };
}
