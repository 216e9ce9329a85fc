import { collapseWhitespace } from '@/utils/text';

import type { InscriptionArea } from './geometry';

export const INSCRIPTION_FONT_SIZE = 13;
export const INSCRIPTION_LINE_HEIGHT = 16;
export const INSCRIPTION_GAP = 6;

export const MAX_INSCRIPTION_COUNT = 4;
const MAX_SHARED_LINE_COUNT = 2;
// An emoji is two UTF-16 units long, which is also about its width in Latin characters.
const AVERAGE_CHARACTER_WIDTH = INSCRIPTION_FONT_SIZE * 0.48;
const WIDE_CHARACTER = /[A-Zmw\u2600-\uD7FF]/g;

interface Inscription {
  text: string;
  /** The text view truncates at this count, so an inexact estimate never overflows the stone. */
  lineCount: number;
}

function fitsOnOneLine(text: string, width: number): boolean {
  const wideCharacterCount = text.match(WIDE_CHARACTER)?.length ?? 0;
  return (text.length + wideCharacterCount) * AVERAGE_CHARACTER_WIDTH <= width;
}

/** Shares the lines of `area` among `labels`, which are ordered newest first. */
export function layOutInscriptions(
  labels: readonly string[],
  area: InscriptionArea,
): Inscription[] {
  const maxLineCount = labels.length === 1 ? Infinity : MAX_SHARED_LINE_COUNT;
  const inscriptions: Inscription[] = [];
  let freeHeight = area.height;

  for (const text of labels.slice(0, MAX_INSCRIPTION_COUNT).map(collapseWhitespace)) {
    const freeLineCount = Math.floor(freeHeight / INSCRIPTION_LINE_HEIGHT);
    if (freeLineCount < 1) break;
    const lineCount = fitsOnOneLine(text, area.width) ? 1 : Math.min(maxLineCount, freeLineCount);
    inscriptions.push({ text, lineCount });
    freeHeight -= lineCount * INSCRIPTION_LINE_HEIGHT + INSCRIPTION_GAP;
  }
  return inscriptions;
}
