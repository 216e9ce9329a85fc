import { randomUUID } from 'expo-crypto';

import { saveEntry } from '@/features/journal/entries';
import { defineCollection, type LocalDataStore } from '@/features/sync/LocalDataStore';
import type { UserData } from '@/features/sync/openUserData';
import { buryItem } from '@/features/tombstone/buriedItems';
import { suggestLabel } from '@/features/tombstone/labels';
import { API_LIMITS } from '@/services/api';
import type { Clock } from '@/services/clock';
import { cleanText, countCodePoints } from '@/utils/text';

export type MessageOutcome = 'keep' | 'bury' | 'discard';

/** The ids of the records that a message can become. A retry reuses them, so it adds no copy. */
export interface MessageRecordIds {
  entryId: string;
  buriedItemId: string;
}

const UNSENT_MESSAGES = defineCollection<string>('unsentMessages');
const MESSAGE_KEY = 'current';

export function createMessageRecordIds(): MessageRecordIds {
  return { entryId: randomUUID(), buriedItemId: randomUUID() };
}

/** The message that has no outcome yet, or an empty string. It never leaves this phone. */
export function getUnsentMessage(localData: LocalDataStore): string {
  return localData.getItems(UNSENT_MESSAGES).get(MESSAGE_KEY) ?? '';
}

export function storeUnsentMessage(localData: LocalDataStore, text: string): Promise<void> {
  return cleanText(text) === ''
    ? localData.removeItem(UNSENT_MESSAGES, MESSAGE_KEY)
    : localData.setItem(UNSENT_MESSAGES, MESSAGE_KEY, text);
}

/**
 * Stores what `outcome` makes of the message, and only then removes the message. One that is too
 * long for a label is buried as an entry. Resolves to the id of the entry, if it created one.
 */
export async function applyMessageOutcome(
  userData: UserData,
  message: MessageRecordIds & { text: string },
  outcome: MessageOutcome,
  clock: Clock,
): Promise<string | undefined> {
  const text = cleanText(message.text);
  const fitsLabel = countCodePoints(text) <= API_LIMITS.BuriedItemWrite.label.maxLength;
  const needsEntry = outcome === 'keep' || (outcome === 'bury' && !fitsLabel);
  const draft = { entryId: message.entryId, text, tags: [], baseRevision: null };
  const entryId = needsEntry ? await saveEntry(userData, draft, clock) : undefined;

  if (outcome === 'bury') {
    const label = fitsLabel ? text : suggestLabel(text);
    const item = { id: message.buriedItemId, label, entryId: entryId ?? null };
    await buryItem(userData.records, item, clock);
  }
  await userData.localData.removeItem(UNSENT_MESSAGES, MESSAGE_KEY);
  return entryId;
}
