import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FeatureList } from '@/components/FeatureList';
import { Row } from '@/components/Flex';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { describeAttachments } from '@/features/media/attachments';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/utils/text';

import { type ExportData, listAttachments } from './exportData';
import type { ExportResult } from './writeExport';

function describeContents(data: ExportData): string {
  const media = listAttachments(data).filter(({ id }) => !data.missingMediaIds.includes(id));
  return [
    formatCount(data.records.entry.length, 'entry', 'entries'),
    data.records.checkIn.length > 0 && formatCount(data.records.checkIn.length, 'check-in'),
    describeAttachments(media),
  ]
    .filter(Boolean)
    .join(', ');
}

export function ExportSummary({ fileName, data }: ExportResult): ReactNode {
  const isComplete = data.omissions.length === 0;
  const title = isComplete ? 'Your copy is ready.' : 'Your copy is ready, with some gaps.';
  useAnnouncement(title);

  return (
    <>
      {isComplete ? (
        <Hero title={title} message="Everything is in it." />
      ) : (
        <>
          <ThemedText role="heading" variant="subtitle">
            {title}
          </ThemedText>
          <ThemedText color="textSecondary">Check your connection, then export again.</ThemedText>
          <Card gap="sm">
            <ThemedText variant="eyebrow" color="highlight">
              Not in this copy
            </ThemedText>
            {data.omissions.map((omission) => (
              <Row key={omission} gap="sm">
                <Icon name="cloud-off" size={17} color="highlight" />
                <ThemedText fill>{omission}</ThemedText>
              </Row>
            ))}
          </Card>
        </>
      )}
      <FeatureList
        items={[
          { icon: 'archive', title: fileName, description: describeContents(data) },
          {
            icon: 'unlock',
            title: 'Keep it somewhere private',
            description: 'The file has no password.',
          },
        ]}
      />
    </>
  );
}
