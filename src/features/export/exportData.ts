import { CARE_PHRASES } from '@/features/community/labels';
import { STORY_DRAFTS, type StoryDraft } from '@/features/community/useStoryDraft';
import { type Draft, DRAFTS } from '@/features/journal/drafts';
import { type Attachment, getFileName, type MediaReference } from '@/features/media/attachments';
import { getUnsentMessage } from '@/features/noContact/unsentMessage';
import type { UserData } from '@/features/sync/openUserData';
import {
  type RecordData,
  STORED_TYPES,
  type StoredType,
  type SyncState,
} from '@/features/sync/records';
import type { AccountExport, Profile } from '@/services/api';

/** Increment it when a field of `ExportData` is removed or changes its meaning. */
const FORMAT_VERSION = 1;

type ExportedRecords = { [Type in StoredType]: (RecordData<Type> & { syncState: SyncState })[] };

/** The content of `data.json`. */
export interface ExportData {
  formatVersion: number;
  exportedAt: string;
  /** One sentence for each part that could not be fetched. It is empty for a complete export. */
  omissions: string[];
  missingMediaIds: string[];
  profile: Profile;
  records: ExportedRecords;
  drafts: Draft[];
  storyDrafts: StoryDraft[];
  unsentMessage: string | null;
  /** `stories` and `activity` are `null` when the server could not provide them. */
  stories: AccountExport['stories'] | null;
  activity: AccountExport['activity'] | null;
  /** The wording of each `phraseId` in `activity`. */
  carePhrases: typeof CARE_PHRASES;
}

type ExportSnapshot = Omit<ExportData, 'omissions' | 'missingMediaIds'>;

export function createSnapshot(
  { records, localData }: Pick<UserData, 'records' | 'localData'>,
  profile: Profile,
  serverData: AccountExport | null,
  now: Date,
): ExportSnapshot {
  const recordLists = STORED_TYPES.map((type) => [
    type,
    records.listRecords(type).map(({ data, syncState }) => ({ ...data, syncState })),
  ]);
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    profile: { ...serverData?.profile, ...profile },
    // `Object.fromEntries` loses the link between each key and its value's type.
    records: Object.fromEntries(recordLists) as ExportedRecords,
    drafts: [...localData.getItems(DRAFTS).values()],
    storyDrafts: [...localData.getItems(STORY_DRAFTS).values()],
    unsentMessage: getUnsentMessage(localData) || null,
    stories: serverData?.stories ?? null,
    activity: serverData?.activity ?? null,
    carePhrases: CARE_PHRASES,
  };
}

/** The photos and voice notes of all records and drafts, each once. */
export function listAttachments({ records, drafts }: ExportSnapshot): Attachment[] {
  const attachments = [...records.media, ...drafts.flatMap((draft) => draft.addedMedia ?? [])];
  return [...new Map(attachments.map((attachment) => [attachment.id, attachment])).values()];
}

export function getArchivePath(media: MediaReference): string {
  return `media/${getFileName(media)}`;
}
