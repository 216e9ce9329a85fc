import { randomUUID } from 'expo-crypto';

import { defineCollection } from '@/features/sync/LocalDataStore';
import type { UserData } from '@/features/sync/openUserData';
import { toSyncedRecord } from '@/features/sync/records';
import {
  type ApiClient,
  LANGUAGE_MODEL_TIMEOUT_MS,
  type Reflection,
  type ReflectionRequest,
} from '@/services/api';

import { indexReflections } from './indexReflections';
import { computeSourceDigest, getReflectionSource, getSourceText } from './reflectionSource';

/** By entry id: the reflection id of a request whose result has not arrived. */
const PENDING_IDS = defineCollection<string>('pendingReflectionIds');

type Dependencies = Pick<UserData, 'records' | 'localData' | 'syncEngine'>;

/** A retry reuses the id, so the server counts a request whose response was lost only once. */
async function reserveReflectionId(
  { records, localData }: Dependencies,
  entryId: string,
): Promise<string> {
  const pendingId = localData.getItems(PENDING_IDS).get(entryId);
  if (pendingId !== undefined && !records.findRecord(pendingId)) return pendingId;
  const id = randomUUID();
  await localData.setItem(PENDING_IDS, entryId, id);
  return id;
}

/** Syncs the entry, then stores a reflection on its current text unless it has one. */
export async function requestReflection(
  dependencies: Dependencies,
  api: ApiClient,
  entryId: string,
): Promise<void> {
  const { records, localData, syncEngine } = dependencies;
  await syncEngine.requestSync();
  const entry = records.getRecord('entry', entryId);
  if (entry?.syncState !== 'synced') throw new Error(`Entry ${entryId} is not synced.`);

  const digest = await computeSourceDigest(getSourceText(entry.data));
  const stored = indexReflections(records.listRecords('reflection')).get(entryId);
  if (stored?.sourceDigest !== digest) {
    const id = await reserveReflectionId(dependencies, entryId);
    const body: ReflectionRequest = { id, entryId, ...getReflectionSource(entry.data) };
    const { data: record } = await api.post<Reflection>('/reflections', body, {
      timeout: LANGUAGE_MODEL_TIMEOUT_MS,
    });
    await records.editRecords(() =>
      records.findRecord(id) ? [] : [toSyncedRecord({ type: 'reflection', record }, undefined)],
    );
  }
  await localData.removeItem(PENDING_IDS, entryId);
}
