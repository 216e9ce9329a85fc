import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { RecordData } from '@/features/sync/records';
import { getOverflowTranscript } from '@/features/voice/transcripts';

/** The only parts of an entry that the language model receives. */
export interface ReflectionSource {
  text: string;
  transcript: string | null;
}

export function getReflectionSource(entry: RecordData<'entry'>): ReflectionSource {
  return { text: entry.text, transcript: getOverflowTranscript(entry) };
}

/** The input of `Reflection.sourceDigest`. It contains every quote of a current reflection. */
export function getSourceText(entry: RecordData<'entry'>): string {
  const { text, transcript } = getReflectionSource(entry);
  return `${text}\n${transcript ?? ''}`;
}

export function computeSourceDigest(sourceText: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, sourceText);
}
