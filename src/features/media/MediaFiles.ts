import { randomUUID } from 'expo-crypto';

import { DRAFTS } from '@/features/journal/drafts';
import type { LocalDataStore } from '@/features/sync/LocalDataStore';
import type { RecordStore } from '@/features/sync/RecordStore';
import { SYNC_METADATA } from '@/features/sync/syncDependencies';
import type { ApiClient, MediaKind } from '@/services/api';
import type { Services } from '@/services/Services';
import { ignoreError } from '@/utils/ignoreError';

import { type Attachment, getFileName, MEDIA_KINDS, type MediaReference } from './attachments';

/** Allows a five-minute voice note through at about 100 kbit/s. */
const TRANSFER_TIMEOUT_MS = 240_000;

interface MediaFilesDependencies extends Pick<Services, 'files' | 'clock'> {
  api: ApiClient;
  records: RecordStore;
  localData: LocalDataStore;
  userId: string;
}

/** One user's photo and voice files. A file is kept while a record or a draft refers to it. */
export class MediaFiles {
  private readonly directory: string;
  /** A store that was reset or only partly downloaded would not know which files are in use. */
  private readonly wasRestoredAtLaunch: boolean;
  /** A form holds a new capture before any record or draft refers to it. */
  private readonly capturedIds = new Set<string>();
  private readonly activeLoads = new Map<string, Promise<string>>();
  private readonly abortController = new AbortController();

  constructor(private readonly dependencies: MediaFilesDependencies) {
    const { records, localData, userId } = dependencies;
    this.directory = `media/${userId}`;
    this.wasRestoredAtLaunch = localData.getItems(SYNC_METADATA).has('isRestored');

    let previousMedia = this.listReferencedMedia();
    const deleteDroppedFiles = (): void => {
      void this.deleteUnreferenced(previousMedia);
      previousMedia = this.listReferencedMedia();
    };
    records.state.subscribe((state, previous) => {
      if (state.media !== previous.media) deleteDroppedFiles();
    });
    localData.state.subscribe((state, previous) => {
      if (state[DRAFTS.name] !== previous[DRAFTS.name]) deleteDroppedFiles();
    });
  }

  getPath(media: MediaReference): string {
    return `${this.directory}/${getFileName(media)}`;
  }

  /** Moves a captured file out of the cache, which the system may clear at any time. */
  async importCapture(kind: MediaKind, sourceUri: string): Promise<Attachment> {
    const { files, clock } = this.dependencies;
    const id = randomUUID();
    this.capturedIds.add(id);
    const sizeBytes = await files.importFile(sourceUri, this.getPath({ id, kind }));
    const createdAt = clock.getNow().toISOString();
    return { id, kind, sizeBytes, createdAt, durationSec: null, waveform: [] };
  }

  deleteCapture(sourceUri: string): Promise<void> {
    return this.dependencies.files.deleteTemporaryFile(sourceUri);
  }

  /** The file's local URI. It is downloaded first if this phone has no copy. */
  loadUri(media: MediaReference): Promise<string> {
    const load =
      this.activeLoads.get(media.id) ??
      this.findOrDownload(media).finally(() => this.activeLoads.delete(media.id));
    this.activeLoads.set(media.id, load);
    return load;
  }

  /** Posts the file to `url` as multipart form data, with `fields` beside it. */
  async postFile<Result>(
    url: string,
    media: MediaReference,
    fields: readonly (readonly [string, string])[] = [],
    onProgress?: (progress: number) => void,
  ): Promise<Result> {
    const { api, files } = this.dependencies;
    const form = new FormData();
    for (const [name, value] of fields) form.append(name, value);
    const { mimeType } = MEDIA_KINDS[media.kind];
    form.append('file', await files.createFormPart(this.getPath(media), mimeType));
    const response = await api.postForm<Result>(url, form, {
      timeout: TRANSFER_TIMEOUT_MS,
      signal: this.abortController.signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return response.data;
  }

  /** Deletes the files of those `candidates` that no record or draft refers to. */
  deleteUnreferenced(candidates: readonly MediaReference[]): Promise<void> {
    // `deleteOrphanedFiles` covers a failure at the next launch.
    return this.deleteUnreferencedFiles(candidates.map(getFileName)).catch(ignoreError);
  }

  /** Deletes the unreferenced files of earlier launches. */
  async deleteOrphanedFiles(): Promise<void> {
    if (!this.wasRestoredAtLaunch) return;
    const fileNames = await this.dependencies.files.listFiles(this.directory);
    const activeIds = [...this.capturedIds, ...this.activeLoads.keys()];
    await this.deleteUnreferencedFiles(
      fileNames.filter((name) => !activeIds.some((id) => name.startsWith(id))),
    );
  }

  /** Aborts all transfers, so that no file reappears after sign-out. */
  close(): void {
    this.abortController.abort();
  }

  private async findOrDownload(media: MediaReference): Promise<string> {
    const { api, files } = this.dependencies;
    const path = this.getPath(media);
    const storedUri = await files.getUri(path);
    if (storedUri !== null) return storedUri;

    const { data } = await api.get<ArrayBuffer>(`/media/${media.id}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
      signal: this.abortController.signal,
    });
    await files.writeFile(path, new Uint8Array(data));
    const uri = await files.getUri(path);
    if (uri === null) throw new Error(`The file at ${path} was deleted after its download.`);
    return uri;
  }

  private listReferencedMedia(): MediaReference[] {
    const { records, localData } = this.dependencies;
    return [
      ...records.listRecords('media').map((record) => record.data),
      ...[...localData.getItems(DRAFTS).values()].flatMap((draft) => draft.addedMedia ?? []),
    ];
  }

  private async deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    const referencedNames = new Set(this.listReferencedMedia().map(getFileName));
    await Promise.all(
      fileNames
        .filter((name) => !referencedNames.has(name))
        .map((name) => this.dependencies.files.deleteFile(`${this.directory}/${name}`)),
    );
  }
}
