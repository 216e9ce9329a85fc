import { getParentId, type LocalRecord, type RecordData } from '@/features/sync/records';
import type { MediaKind } from '@/services/api';
import { type LocalDate, sortOldestFirst } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export type MediaRecord = LocalRecord<'media'>;

/** A photo or voice note on this phone. It becomes a media record when its parent is saved. */
export type Attachment = Omit<
  RecordData<'media'>,
  'entryId' | 'buriedItemId' | 'localDate' | 'remoteUrl'
>;

/** Identifies the file of an attachment or media record. */
export type MediaReference = Pick<Attachment, 'id' | 'kind'>;

type MediaParent = ({ entryId: string } | { buriedItemId: string }) & { localDate: LocalDate };

export const MEDIA_KINDS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg', maxCountPerEntry: 4 },
  voice: { extension: 'm4a', mimeType: 'audio/mp4', maxCountPerEntry: 3 },
} satisfies Record<MediaKind, object>;

export function getFileName({ id, kind }: MediaReference): string {
  return `${id}.${MEDIA_KINDS[kind].extension}`;
}

export function filterByKind(attachments: readonly Attachment[], kind: MediaKind): Attachment[] {
  return attachments.filter((attachment) => attachment.kind === kind);
}

/** `attachment` as a record that waits for its upload. */
export function buildMediaRecord(attachment: Attachment, parent: MediaParent): MediaRecord {
  const remoteUrl = `/media/${attachment.id}`;
  return {
    type: 'media',
    data: { ...attachment, remoteUrl, entryId: null, buriedItemId: null, ...parent },
    syncState: 'pending',
    revision: null,
    editVersion: 1,
    isCapturedLocally: true,
  };
}

/** The media of an entry or buried item, oldest first. */
export function selectMedia(media: MediaRecord[], parentId: string): MediaRecord[] {
  const children = media.filter((record) => getParentId(record) === parentId);
  return sortOldestFirst(children, (record) => record.data.createdAt);
}

/** The media of `parentId` that the server has never confirmed, so this phone has the only copy. */
export function selectUnsentMedia(media: MediaRecord[], parentId: string): MediaRecord[] {
  return selectMedia(media, parentId).filter((record) => record.revision === null);
}

/** "1 voice note and 2 photos", or an empty string for none. */
export function describeAttachments(attachments: readonly Attachment[]): string {
  const voiceCount = filterByKind(attachments, 'voice').length;
  const photoCount = attachments.length - voiceCount;
  return [
    voiceCount > 0 && formatCount(voiceCount, 'voice note'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}
