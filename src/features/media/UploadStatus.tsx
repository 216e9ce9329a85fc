import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createThemedStyles, radii } from '@/theme';

import { describeAttachments, type MediaRecord } from './attachments';
import { useMediaRecords } from './useMediaRecords';

const REASONS_BY_CODE: Partial<Record<string, string>> = {
  storage_quota_exceeded: 'Your backup is full. Delete some older photos or voice notes first.',
  media_limit_exceeded: 'Another phone already filled this entry. Remove one first.',
};

function describeRecords(records: MediaRecord[]): string {
  return describeAttachments(records.map((record) => record.data));
}

/** The state of the uploads of an entry or buried item. It shows nothing once all are done. */
export function UploadStatus({ parentId }: { parentId: string }): ReactNode {
  const styles = useStyles();
  const { uploads } = useUserData();
  const media = useMediaRecords(parentId);
  const activeUpload = useStore(uploads.activeUpload);
  const retry = useAsyncAction(() => uploads.retryUploads(parentId));

  const failed = media.filter((record) => record.syncState === 'rejected');
  if (failed.length > 0) {
    const reason =
      REASONS_BY_CODE[failed[0]?.rejectionCode ?? ''] ?? 'Nothing on this phone is lost.';
    return (
      <Banner
        tone="danger"
        message={`We couldn’t back up ${describeRecords(failed)}. ${reason}`}
        action={{ label: 'Retry', onPress: retry.run }}
      />
    );
  }

  const pending = media.filter((record) => record.syncState === 'pending');
  if (pending.length === 0) return null;
  const isUploading = pending.some((record) => record.data.id === activeUpload?.id);
  const percent = Math.round((activeUpload?.progress ?? 0) * 100);
  return (
    <Row gap="xxs">
      <Icon name="upload-cloud" size={13} color="textTertiary" />
      <ThemedText variant="caption" color="textTertiary" fill>
        {isUploading ? 'Backing up' : 'Waiting to back up'} {describeRecords(pending)}
      </ThemedText>
      {isUploading && (
        <View
          accessible
          role="progressbar"
          aria-label="Backup progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 72, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
