import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EmotionChips } from '@/components/EmotionChips';
import { Column, Row } from '@/components/Flex';
import { HighlightedText } from '@/components/HighlightedText';
import { ThemedText } from '@/components/ThemedText';
import { describeAttachments } from '@/features/media/attachments';
import { MediaIcons } from '@/features/media/MediaIcons';
import { useMediaRecords } from '@/features/media/useMediaRecords';
import { ReflectionMarker } from '@/features/reflections/ReflectionMarker';
import type { LocalRecord } from '@/features/sync/records';
import { useTheme } from '@/theme';
import { formatRelativeDate, formatTime, type LocalDate } from '@/utils/dates';

import { buildExcerpt } from './buildExcerpt';
import { SyncMarker } from './SyncMarker';

interface EntryCardProps {
  entry: LocalRecord<'entry'>;
  today: LocalDate;
  /** Shows the passage that matches this search, in place of the entry's beginning. */
  query?: string;
}

export function EntryCard({ entry, today, query = '' }: EntryCardProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, text, tags, localDate, createdAt } = entry.data;
  const media = useMediaRecords(id).map(({ data }) => data);
  const excerpt = buildExcerpt(text || describeAttachments(media), query);

  return (
    <Card
      testID="entry-card"
      stripColor={tags[0] && colors.emotions[tags[0]]}
      onPress={() => navigation.navigate('EntryDetail', { entryId: id })}
    >
      <Row gap="xs">
        <ThemedText variant="heading" fill>
          {formatRelativeDate(localDate, today, 'EEEE d')}
        </ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {formatTime(createdAt)}
        </ThemedText>
      </Row>
      <HighlightedText {...excerpt} color="textSecondary" numberOfLines={3} />
      {entry.conflictSource && (
        <ThemedText variant="caption" color="highlight">
          Edited on two phones. Both versions are kept.
        </ThemedText>
      )}
      <Row gap="xs">
        <Column fill>
          <EmotionChips emotions={tags} />
        </Column>
        <MediaIcons media={media} />
        <ReflectionMarker entryId={id} />
        <SyncMarker syncState={entry.syncState} />
      </Row>
    </Card>
  );
}
