import type { Point } from '@/utils/Point';

export interface Rose extends Point {
  variant: 'red' | 'pink' | 'cream';
}

const ROSES: [Rose, ...Rose[]] = [
  { x: 222, y: 392, variant: 'red' },
  { x: 118, y: 394, variant: 'pink' },
  { x: 268, y: 397, variant: 'cream' },
  { x: 82, y: 400, variant: 'red' },
  { x: 306, y: 393, variant: 'pink' },
  { x: 180, y: 401, variant: 'cream' },
];

export const MAX_ROSE_COUNT = ROSES.length;

/** The rose of the item at `burialIndex`, counted from the oldest. The positions repeat. */
export function getRose(burialIndex: number): Rose {
  return ROSES[burialIndex % MAX_ROSE_COUNT] ?? ROSES[0];
}
