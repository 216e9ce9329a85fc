/**
 * Measures detectRisk on labelled text and exits with status 1 when a target is missed.
 * Usage: npx tsx scripts/evaluateRisk.ts <data-directory>
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { detectRisk } from '../src/features/safety/detectRisk';

const TARGETS = [
  { fileName: 'cradle.jsonl', isRisk: true, minPercent: 80, maxPercent: 100 },
  { fileName: 'relationships.jsonl', isRisk: false, minPercent: 0, maxPercent: 3 },
  { fileName: 'emotions.jsonl', isRisk: false, minPercent: 0, maxPercent: 1 },
];

interface Row {
  text: string;
  isRisk: boolean;
}

function parseRow(line: string): Row {
  // The cast replaces `any` with unknown fields, which are validated below.
  const { text, is_risk: isRisk } = JSON.parse(line) as Record<string, unknown>;
  if (typeof text !== 'string' || typeof isRisk !== 'boolean') {
    throw new Error('Each row must have a string "text" and a boolean "is_risk"');
  }
  return { text, isRisk };
}

function readRows(filePath: string): Row[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseRow);
}

const dataDirectory = process.argv[2];
if (dataDirectory === undefined) {
  console.error('Usage: npx tsx scripts/evaluateRisk.ts <data-directory>');
  process.exit(2);
}

for (const { fileName, isRisk, minPercent, maxPercent } of TARGETS) {
  const rows = readRows(join(dataDirectory, fileName)).filter((row) => row.isRisk === isRisk);
  const flaggedCount = rows.filter((row) => detectRisk(row.text) !== null).length;
  const flaggedPercent = (100 * flaggedCount) / rows.length;
  const meetsTarget = flaggedPercent >= minPercent && flaggedPercent <= maxPercent;

  console.log(
    `${meetsTarget ? 'PASS' : 'FAIL'} ${fileName}: ${isRisk ? 'recall' : 'false positives'} ` +
      `${flaggedCount}/${rows.length} = ${flaggedPercent.toFixed(1)}% ` +
      `(target ${minPercent}% to ${maxPercent}%)`,
  );
  if (!meetsTarget) process.exitCode = 1;
}
