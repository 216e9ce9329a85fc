import { useRecords } from '@/features/sync/UserDataContext';

import { type MediaRecord, selectMedia } from './attachments';

/** The media of an entry or buried item, oldest first. */
export function useMediaRecords(parentId: string): MediaRecord[] {
  const media = useRecords('media');
  return selectMedia([...media.values()], parentId);
}
