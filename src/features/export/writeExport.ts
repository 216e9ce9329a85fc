import { type Attachment, describeAttachments } from '@/features/media/attachments';
import type { UserData } from '@/features/sync/openUserData';
import type { AccountExport, ApiClient, Profile } from '@/services/api';
import { getToday } from '@/services/clock';
import type { Services } from '@/services/Services';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

import { createSnapshot, type ExportData, getArchivePath, listAttachments } from './exportData';
import { renderJournal } from './renderJournal';
import { ZipWriter } from './ZipWriter';

const TEXT_FILE_COUNT = 2;

export interface ExportProgress {
  writtenFileCount: number;
  fileCount: number;
}

export interface ExportResult {
  fileName: string;
  data: ExportData;
}

interface ExportOptions {
  services: Pick<Services, 'clock' | 'connectivity' | 'files' | 'sharing'>;
  api: ApiClient;
  userData: UserData;
  profile: Profile;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

// An aborted export must delete its file before the next one creates a file of the same name.
const enqueueExport = createSerialQueue();

/** Resolves to whether the local store has every record that the server has. */
async function syncRecords({ services, userData }: ExportOptions): Promise<boolean> {
  await userData.syncEngine.requestSync();
  const { failureCount } = userData.syncEngine.status.getState();
  return services.connectivity.isOnline() && failureCount === 0;
}

/** Resolves to the attachments that are neither on this phone nor available from the server. */
async function addMediaFiles(
  zip: ZipWriter,
  attachments: Attachment[],
  canDownload: boolean,
  { services, userData: { mediaFiles }, signal, onProgress }: ExportOptions,
): Promise<Attachment[]> {
  const missingMedia: Attachment[] = [];
  for (const [index, media] of attachments.entries()) {
    if (signal.aborted) throw new Error('The export was aborted.');
    onProgress({ writtenFileCount: index, fileCount: attachments.length + TEXT_FILE_COUNT });
    const path = mediaFiles.getPath(media);
    if (canDownload) await mediaFiles.loadUri(media).catch(ignoreError);
    if ((await services.files.getUri(path)) === null) {
      missingMedia.push(media);
      continue;
    }
    await zip.addBinaryFile(getArchivePath(media), (onChunk) =>
      services.files.readChunks(path, onChunk),
    );
  }
  return missingMedia;
}

async function writeArchive(zip: ZipWriter, options: ExportOptions): Promise<ExportData> {
  const { services, api, userData, profile, signal } = options;
  const [isSynced, response] = await Promise.all([
    syncRecords(options),
    api.get<AccountExport>('/me/export').catch(() => null),
  ]);
  const serverData = response?.data ?? null;
  const snapshot = createSnapshot(userData, profile, serverData, services.clock.getNow());
  // With an unreachable server, every download would wait for its own timeout.
  const canDownload = serverData !== null;
  const missingMedia = await addMediaFiles(zip, listAttachments(snapshot), canDownload, options);

  const omissions = [
    !(isSynced && serverData) && 'Anything in your backup that hasn’t reached this phone',
    !serverData && 'Your stories, community activity, feedback and purchases',
    missingMedia.length > 0 && describeAttachments(missingMedia),
  ].filter((omission) => omission !== false);
  const data = { ...snapshot, omissions, missingMediaIds: missingMedia.map(({ id }) => id) };

  await zip.addTextFile('journal.html', renderJournal(data));
  await zip.addTextFile('data.json', JSON.stringify(data, null, 2));
  if (signal.aborted) throw new Error('The export was aborted.');
  zip.finishArchive();
  return data;
}

/**
 * Writes the user's data as a ZIP archive. Parts that cannot be fetched are listed in
 * `data.omissions`. A failed write or an abort rejects, and leaves no file.
 */
export function writeExport(options: ExportOptions): Promise<ExportResult> {
  const { clock, sharing } = options.services;
  const fileName = `mossrose-${getToday(clock)}.zip`;
  return enqueueExport(async () => {
    const output = sharing.createArchive(fileName);
    try {
      const data = await writeArchive(new ZipWriter(output), options).finally(() => output.close());
      return { fileName, data };
    } catch (error) {
      sharing.deleteArchives();
      throw error;
    }
  });
}
