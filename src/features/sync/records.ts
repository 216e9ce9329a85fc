import type { ChangePage, RecordType } from '@/services/api';

// A restore raises revisions to the Unix time in microseconds, and takes more than a second.
const MIN_EPOCH_REVISION_GAP = 1_000_000;

export type Change = ChangePage['items'][number];

/** The API's record types and `deletion`, the marker that replaces a deleted record. */
export type StoredType = Change['type'];

export type RecordData<Type extends StoredType> = Omit<
  Extract<Change, { type: Type }>['record'],
  'revision'
>;

export type SyncState = 'pending' | 'synced' | 'rejected';

interface SyncFields {
  syncState: SyncState;
  /** The server revision that this version is based on; `null` before the first sync. */
  revision: number | null;
  /** Counts this phone's edits of the record, so that the server can ignore a repeated request. */
  editVersion: number;
  /** Set on a version that was synced, and is pending only because the server was restored. */
  isRequeued?: boolean;
  /** Set on a conflict copy: the entry that two phones edited, and this version's base revision. */
  conflictSource?: { entryId: string; baseRevision: number | null };
  /** Set on media that this phone captured. Only that phone transcribes a voice note. */
  isCapturedLocally?: boolean;
  /** The API's error code for a `rejected` upload, if the API responded. */
  rejectionCode?: string | null;
}

export type LocalRecord<Type extends StoredType = StoredType> = {
  [Name in Type]: SyncFields & { type: Name; data: RecordData<Name> };
}[Type];

/** A record's type and fields, without its sync state. */
export type RecordContent = {
  [Name in StoredType]: { type: Name; data: RecordData<Name> };
}[StoredType];

interface RecordRoute {
  path: string;
  /** Whether the sync engine writes it with `PUT {path}/{id}`. Other types have their own route. */
  isPushed: boolean;
}

/** In push order: a record precedes those that refer to it. */
export const RECORD_ROUTES: Record<RecordType, RecordRoute> = {
  entry: { path: '/entries', isPushed: true },
  checkIn: { path: '/check-ins', isPushed: true },
  buriedItem: { path: '/buried-items', isPushed: true },
  noContactPlan: { path: '/no-contact-plans', isPushed: true },
  media: { path: '/media', isPushed: false },
  reflection: { path: '/reflections', isPushed: false },
};

/** The id of the record whose deletion also removes `record`, or `null` if there is none. */
export function getParentId(record: RecordContent): string | null {
  if (record.type === 'media') return record.data.entryId ?? record.data.buriedItemId;
  if (record.type === 'reflection') return record.data.entryId;
  return null;
}

// `Object.keys` widens the keys to `string`.
export const STORED_TYPES = [...Object.keys(RECORD_ROUTES), 'deletion'] as StoredType[];

export const PUSHED_TYPES = STORED_TYPES.filter(
  (type) => type === 'deletion' || RECORD_ROUTES[type].isPushed,
);

/** `change` as a synced local record. It keeps the device-only fields of `previous`. */
export function toSyncedRecord(change: Change, previous: LocalRecord | undefined): LocalRecord {
  const { revision, ...data } = change.record;
  // TypeScript loses the link between `type` and `record` when a union member is destructured.
  const content = { type: change.type, data } as RecordContent;
  return {
    editVersion: 0,
    ...previous,
    ...content,
    revision,
    syncState: 'synced',
    isRequeued: undefined,
  };
}

/** `content` as the next local edit of `previous`. */
export function toPendingRecord(
  content: RecordContent,
  previous: LocalRecord | undefined,
): LocalRecord {
  const editVersion = (previous?.editVersion ?? 0) + 1;
  return {
    revision: null,
    ...previous,
    ...content,
    editVersion,
    syncState: 'pending',
    isRequeued: undefined,
  };
}

/** Whether the server has never confirmed this version of `record`. */
export function hasUnsyncedEdit({ syncState, isRequeued }: LocalRecord): boolean {
  return syncState !== 'synced' && !isRequeued;
}

/**
 * Whether `change` is known to be the version that `local` is based on, or a later one. Revisions
 * order versions only within an epoch: after a restore, another phone can upload an older version.
 */
export function isSameOrNewerVersion(change: Change, local: LocalRecord): boolean {
  if (local.revision === null) return false;
  const revisionGap = change.record.revision - local.revision;
  return revisionGap >= 0 && revisionGap < MIN_EPOCH_REVISION_GAP;
}

/** The pending marker that replaces `record`. */
export function toDeletionMarker(record: LocalRecord<RecordType>, now: Date): LocalRecord {
  const { id, localDate } = record.data;
  const data = { id, recordType: record.type, localDate, deletedAt: now.toISOString() };
  return toPendingRecord({ type: 'deletion', data }, record);
}
