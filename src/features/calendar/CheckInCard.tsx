import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EmotionChips } from '@/components/EmotionChips';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { findMood } from '@/features/checkIn/moods';
import { SyncMarker } from '@/features/journal/SyncMarker';
import type { LocalRecord } from '@/features/sync/records';
import { formatTime } from '@/utils/dates';

const FACE_SIZE_PT = 46;

export function CheckInCard({ checkIn }: { checkIn: LocalRecord<'checkIn'> }): ReactNode {
  const { tags, note, createdAt } = checkIn.data;
  const mood = findMood(checkIn.data.mood);

  return (
    <Card>
      <Row gap="sm">
        {mood && <mood.Face width={FACE_SIZE_PT} height={FACE_SIZE_PT} aria-hidden />}
        <Column fill>
          <ThemedText variant="eyebrow">Check-in</ThemedText>
          <ThemedText variant="heading">{mood?.label}</ThemedText>
        </Column>
        <ThemedText variant="caption" color="textTertiary">
          {formatTime(createdAt)}
        </ThemedText>
      </Row>
      {Boolean(note) && <ThemedText color="textSecondary">{note}</ThemedText>}
      <EmotionChips emotions={tags} />
      <SyncMarker syncState={checkIn.syncState} />
    </Card>
  );
}
