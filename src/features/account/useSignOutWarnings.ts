import { useStore } from 'zustand';

import type { FeatureListItem } from '@/components/FeatureList';
import { STORY_DRAFTS } from '@/features/community/useStoryDraft';
import { DRAFTS } from '@/features/journal/drafts';
import { describeAttachments } from '@/features/media/attachments';
import { getUnsentMessage } from '@/features/noContact/unsentMessage';
import { type LocalRecord, PUSHED_TYPES } from '@/features/sync/records';
import { useCollection, useUserData } from '@/features/sync/UserDataContext';
import { formatCount } from '@/utils/text';

import { useAuthStatus, useIsKeySaved } from './SessionContext';

function isUnsynced(record: LocalRecord): boolean {
  return record.syncState !== 'synced';
}

/** What the user would lose by signing out now. */
export function useSignOutWarnings(): FeatureListItem[] {
  const { records, localData } = useUserData();
  const recordsByType = useStore(records.state);
  const draftCount = useCollection(DRAFTS).size + useCollection(STORY_DRAFTS).size;
  const hasUnsentMessage = useStore(localData.state, () => getUnsentMessage(localData) !== '');
  const isKeySaved = useIsKeySaved();
  const authStatus = useAuthStatus();
  const changeCount = PUSHED_TYPES.flatMap((type): LocalRecord[] => [
    ...recordsByType[type].values(),
  ]).filter(isUnsynced).length;
  const media = [...recordsByType.media.values()].filter(isUnsynced).map(({ data }) => data);

  const warnings: (FeatureListItem | false)[] = [
    authStatus !== 'valid' && {
      icon: 'book',
      title: 'This may be the only copy',
      description: 'This phone can’t reach your backup, so export your journal first.',
    },
    !isKeySaved &&
      authStatus !== 'unknownCredential' && {
        icon: 'key',
        title: 'Your key isn’t saved',
        description: 'Without it, you can never open this journal again.',
      },
    draftCount > 0 && {
      icon: 'edit-3',
      title: formatCount(draftCount, 'draft'),
      description: 'Drafts are only on this phone.',
    },
    hasUnsentMessage && {
      icon: 'message-circle',
      title: 'An unsent message',
      description: 'It is only on this phone.',
    },
    changeCount > 0 && {
      icon: 'cloud-off',
      title: `${formatCount(changeCount, 'change')} to your journal`,
      description: 'Not backed up yet.',
    },
    media.length > 0 && {
      icon: 'image',
      title: describeAttachments(media),
      description: 'Not backed up yet.',
    },
  ];
  return warnings.filter((warning) => warning !== false);
}
