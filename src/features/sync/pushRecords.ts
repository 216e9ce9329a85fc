import { randomUUID } from 'expo-crypto';

import { selectUnsentMedia } from '@/features/media/attachments';
import { mergePlans } from '@/features/noContact/plan';
import { ApiError, hasErrorCode, isRejection, type RecordType } from '@/services/api';

import {
  type Change,
  isSameOrNewerVersion,
  type LocalRecord,
  PUSHED_TYPES,
  RECORD_ROUTES,
  type SyncState,
  toPendingRecord,
  toSyncedRecord,
} from './records';
import type { RecordStore } from './RecordStore';
import type { SyncDependencies } from './syncDependencies';

export function listPendingRecords(records: RecordStore): LocalRecord[] {
  return PUSHED_TYPES.flatMap((type) => records.listRecords(type)).filter(
    (record) => record.syncState === 'pending',
  );
}

/** Makes each rejected record pending again. */
export function retryRejectedRecords(records: RecordStore): Promise<void> {
  return records.writeRecords(() =>
    PUSHED_TYPES.flatMap((type) => records.listRecords(type))
      .filter((record) => record.syncState === 'rejected')
      .map((record) => ({ ...record, syncState: 'pending' })),
  );
}

/**
 * Sends each pending record once. A 500 may be specific to one record and must not block the rest
 * of the sync, so it is returned instead of thrown.
 */
export async function pushRecords(dependencies: SyncDependencies): Promise<ApiError | null> {
  let serverError: ApiError | null = null;
  for (const { data } of listPendingRecords(dependencies.records)) {
    // The record may have been edited or deleted while the earlier ones were sent.
    const record = dependencies.records.findRecord(data.id);
    if (!record) continue;
    try {
      if (record.type === 'deletion') await pushDeletion(dependencies, record);
      else await pushRecord(dependencies, record);
    } catch (error) {
      if (isRejection(error)) await setSyncState(dependencies.records, record, 'rejected');
      else if (error instanceof ApiError && error.status === 500) serverError = error;
      else throw error;
    }
  }
  return serverError;
}

async function pushDeletion(
  { api, records }: SyncDependencies,
  marker: LocalRecord<'deletion'>,
): Promise<void> {
  const { id, recordType, localDate } = marker.data;
  await api.delete(`${RECORD_ROUTES[recordType].path}/${id}`, { params: { localDate } });
  await setSyncState(records, marker, 'synced');
}

async function pushRecord(
  dependencies: SyncDependencies,
  sent: LocalRecord<RecordType>,
): Promise<void> {
  const { api, records, deviceId } = dependencies;
  const { type, data, revision: baseRevision, editVersion } = sent;
  try {
    const body = { ...data, baseRevision, deviceId, editVersion };
    const response = await api.put<unknown>(`${RECORD_ROUTES[type].path}/${data.id}`, body);
    await replaceIfUnchanged(records, sent, toSyncedRecord(toChange(type, response.data), sent));
  } catch (error) {
    if (hasErrorCode(error, 'revision_conflict')) {
      await resolveConflict(records, toChange(type, error.body?.current));
    } else if (hasErrorCode(error, 'record_deleted')) {
      const entry = records.getRecord('entry', data.id);
      if (entry) await dependencies.preserveDeletedEntry(entry);
      // A newer edit stays pending, and is preserved when it meets the same response.
      if (records.getRecord('entry', data.id) === entry) await records.deleteRecord(data.id);
    } else {
      throw error;
    }
  }
}

function toChange(type: RecordType, record: unknown): Change {
  // Each route responds with a record of its own type.
  return { type, record } as Change;
}

/**
 * Keeps both texts of an entry and the reasons of both plans. For any other field the last write
 * wins, and a requeued version does not count as a write.
 */
function resolveConflict(records: RecordStore, remote: Change): Promise<void> {
  return records.writeRecords(() => {
    const local = records.findRecord(remote.record.id);
    if (!local || local.type === 'deletion') return [];
    const { revision } = remote.record;
    const serverVersion = toSyncedRecord(remote, local);
    if (local.isRequeued && isSameOrNewerVersion(remote, local)) return [serverVersion];
    if (
      local.type === 'entry' &&
      remote.type === 'entry' &&
      local.data.text !== remote.record.text
    ) {
      const data = { ...local.data, id: randomUUID() };
      const conflictSource = { entryId: local.data.id, baseRevision: local.revision };
      const copy = { ...toPendingRecord({ type: 'entry', data }, undefined), conflictSource };
      // Media that was added in this version moves with it. Uploaded media stays with the original.
      const movedMedia = selectUnsentMedia(records.listRecords('media'), local.data.id).map(
        (media) => ({ ...media, data: { ...media.data, entryId: data.id } }),
      );
      return [copy, ...movedMedia, serverVersion];
    }
    if (local.type === 'noContactPlan' && remote.type === 'noContactPlan') {
      const { startDate } = local.isRequeued ? remote.record : local.data;
      const data = { ...local.data, ...mergePlans(remote.record, local.data), startDate };
      return [{ ...toPendingRecord({ type: 'noContactPlan', data }, local), revision }];
    }
    return [local.isRequeued ? serverVersion : { ...local, revision }];
  });
}

function setSyncState(
  records: RecordStore,
  sent: LocalRecord,
  syncState: SyncState,
): Promise<void> {
  return replaceIfUnchanged(records, sent, { ...sent, syncState });
}

/** An edit made while the request was in flight stays pending. */
function replaceIfUnchanged(
  records: RecordStore,
  sent: LocalRecord,
  replacement: LocalRecord,
): Promise<void> {
  return records.writeRecords(() =>
    records.findRecord(sent.data.id)?.editVersion === sent.editVersion ? [replacement] : [],
  );
}
