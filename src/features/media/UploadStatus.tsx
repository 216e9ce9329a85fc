import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { ThemedText } from '@/components/ThemedText';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { spacing } from '@/theme';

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
  const { uploads } = useUserData();
  const media = useMediaRecords(parentId);
  const activeUpload = useStore(uploads.activeUpload);
  const showErrorToast = useErrorToast();
  const retry = useAsyncAction(() => uploads.retryUploads(parentId).catch(showErrorToast));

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

  return (
    <Row gap="xxs">
      <Icon name="upload-cloud" size={13} color="textTertiary" />
      <ThemedText variant="caption" color="textTertiary" fill>
        {isUploading ? 'Backing up' : 'Waiting to back up'} {describeRecords(pending)}
      </ThemedText>
      {isUploading && (
        <ProgressBar
          progress={activeUpload?.progress ?? 0}
          height={spacing.xxs}
          accessibilityLabel="Backup progress"
          style={styles.bar}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: 72 } });
