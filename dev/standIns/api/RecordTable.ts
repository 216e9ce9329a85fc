import type { Change } from '@/features/sync/records';
import type { ChangePage, RecordType } from '@/services/api';

import { StandInError } from './StandInError';

export interface RecordWrite {
  baseRevision: number | null;
  deviceId: string;
  editVersion: number;
}

interface Row {
  change: Change;
  writesByDevice: Record<string, { editVersion: number; revision: number }>;
}

/** One user's synced records in memory, under the server's rules for conflicts and deletion. */
export class RecordTable {
  private rows = new Map<string, Row>();
  private latestRevision = 0;
  private epoch = 0;

  createBackup(): ReadonlyMap<string, Row> {
    return new Map(this.rows);
  }

  /** Also starts a new epoch, which invalidates every cursor and skips the lost revisions. */
  restoreBackup(backup: ReadonlyMap<string, Row>, restoreTime = new Date()): void {
    this.rows = new Map(backup);
    this.epoch += 1;
    this.latestRevision = Math.max(this.latestRevision, restoreTime.getTime() * 1000);
  }

  listChanges(): Change[] {
    return [...this.rows.values()]
      .map((row) => row.change)
      .sort((left, right) => left.record.revision - right.record.revision);
  }

  putRecord(type: RecordType, id: string, write: RecordWrite): Change['record'] {
    const { baseRevision, deviceId, editVersion, ...fields } = write;
    const row = this.rows.get(id);
    if (row) {
      if (row.change.type === 'deletion') throw new StandInError(410, 'record_deleted');
      if (editVersion <= (row.writesByDevice[deviceId]?.editVersion ?? 0)) return row.change.record;
      const hasConflict = Object.entries(row.writesByDevice).some(
        ([writerId, { revision }]) => writerId !== deviceId && revision > (baseRevision ?? 0),
      );
      if (hasConflict) {
        throw new StandInError(409, 'revision_conflict', { current: row.change.record });
      }
    }

    const revision = ++this.latestRevision;
    // The stand-in trusts the app to send the fields of `type`.
    const change = { type, record: { ...fields, id, revision } } as Change;
    const writesByDevice = { ...row?.writesByDevice, [deviceId]: { editVersion, revision } };
    this.rows.set(id, { change, writesByDevice });
    return change.record;
  }

  deleteRecord(recordType: RecordType, id: string, localDate: string): void {
    if (this.rows.get(id)?.change.type === 'deletion') return;
    const deletedAt = new Date().toISOString();
    const record = { id, recordType, localDate, deletedAt, revision: ++this.latestRevision };
    this.rows.set(id, { change: { type: 'deletion', record }, writesByDevice: {} });
  }

  getPage(cursor = `${this.epoch}:0`, limit = 50): ChangePage {
    const [epoch, revision = 0] = cursor.split(':').map(Number);
    if (epoch !== this.epoch) throw new StandInError(409, 'sync_epoch_changed');
    const changes = this.listChanges().filter(({ record }) => record.revision > revision);
    const items = changes.slice(0, limit);
    return {
      items,
      nextCursor: `${epoch}:${items.at(-1)?.record.revision ?? revision}`,
      hasMore: changes.length > limit,
      latestRevision: this.latestRevision,
    };
  }
}
