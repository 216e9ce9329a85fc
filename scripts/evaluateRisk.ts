/**
 * Measures detectRisk on labelled text and exits with status 1 when a target is missed.
 * Usage: npx tsx scripts/evaluateRisk.ts <data-directory>
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { detectRisk } from '../src/features/safety/detectRisk';

const TARGETS = [
  { fileName: 'cradle.jsonl', isRisk: true, minPercent: 80, maxPercent: 100 },
  { fileName: 'relationships.jsonl', isRisk: false, minPercent: 0, maxPercent: 3 },
  { fileName: 'emotions.jsonl', isRisk: false, minPercent: 0, maxPercent: 1 },
];

const rowSchema = z.object({ text: z.string(), is_risk: z.boolean() });

function readRows(filePath: string): z.infer<typeof rowSchema>[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => rowSchema.parse(JSON.parse(line)));
}

const dataDirectory = process.argv[2];
if (dataDirectory === undefined) {
  console.error('Usage: npx tsx scripts/evaluateRisk.ts <data-directory>');
  process.exit(2);
}

for (const { fileName, isRisk, minPercent, maxPercent } of TARGETS) {
  const rows = readRows(join(dataDirectory, fileName)).filter((row) => row.is_risk === isRisk);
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
