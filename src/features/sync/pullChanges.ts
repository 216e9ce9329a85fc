import { type ChangePage, hasErrorCode } from '@/services/api';

import {
  type Change,
  hasUnsyncedEdit,
  isSameOrNewerVersion,
  type LocalRecord,
  PUSHED_TYPES,
  toPendingRecord,
  toSyncedRecord,
} from './records';
import { SYNC_METADATA, type SyncDependencies } from './syncDependencies';

const PAGE_SIZE = 200;
/** Allows a page of 10,000-character entries through at about 150 kbit/s. */
const PAGE_TIMEOUT_MS = 120_000;

/** Applies the server's changes since the stored cursor. `onProgress` receives 0 to 1. */
export async function pullChanges(
  dependencies: SyncDependencies,
  onProgress: (progress: number) => void,
): Promise<void> {
  try {
    await pullPages(dependencies, onProgress);
  } catch (error) {
    if (!hasErrorCode(error, 'sync_epoch_changed')) throw error;
    await requeueRecords(dependencies);
    await pullPages(dependencies, onProgress);
  }
}

async function pullPages(
  dependencies: SyncDependencies,
  onProgress: (progress: number) => void,
): Promise<void> {
  let page: ChangePage;
  do {
    page = await pullPage(dependencies);
    const lastRevision = page.items.at(-1)?.record.revision ?? 0;
    onProgress(page.hasMore ? lastRevision / page.latestRevision : 1);
  } while (page.hasMore);
}

async function pullPage(dependencies: SyncDependencies): Promise<ChangePage> {
  const { api, records, localData } = dependencies;
  const cursor = localData.getItems(SYNC_METADATA).get('cursor');
  const { data: page } = await api.get<ChangePage>('/changes', {
    params: { cursor, limit: PAGE_SIZE },
    timeout: PAGE_TIMEOUT_MS,
  });
  for (const change of page.items) {
    const entry = change.type === 'deletion' && records.getRecord('entry', change.record.id);
    if (entry && shouldApplyChange(change, entry)) await dependencies.preserveDeletedEntry(entry);
  }
  await records.writeRecords(() =>
    page.items.flatMap((change) => {
      const local = records.findRecord(change.record.id);
      return shouldApplyChange(change, local) ? [toSyncedRecord(change, local)] : [];
    }),
  );
  // The cursor is stored after its records, so an interruption repeats a page and skips none.
  if (page.nextCursor !== cursor) await localData.setItem(SYNC_METADATA, 'cursor', page.nextCursor);
  if (!page.hasMore && !localData.getItems(SYNC_METADATA).has('isRestored')) {
    await localData.setItem(SYNC_METADATA, 'isRestored', 'true');
  }
  return page;
}

function shouldApplyChange(change: Change, local: LocalRecord | undefined): boolean {
  // Media is immutable, so the server's version confirms an upload whose response was lost.
  if (!local || local.type === 'media') return true;
  if (hasUnsyncedEdit(local) || local.type === 'deletion') return false;
  if (local.isRequeued) return change.type === 'deletion' || isSameOrNewerVersion(change, local);
  return change.record.revision > (local.revision ?? 0);
}

/** The server was restored from a backup. Each record is pending until a pull or push confirms it. */
async function requeueRecords({ records, localData }: SyncDependencies): Promise<void> {
  await records.writeRecords(() =>
    [...PUSHED_TYPES, 'media' as const]
      .flatMap((type) => records.listRecords(type))
      .map((record) => ({
        ...toPendingRecord(record, record),
        isRequeued: !hasUnsyncedEdit(record),
      })),
  );
  await localData.removeItem(SYNC_METADATA, 'cursor');
}
