import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { useConfirm } from '@/contexts/DialogContext';
import { CountRow } from '@/features/community/CountRow';
import { REPORT_REASON_LABELS } from '@/features/community/labels';
import { StoryStateChip } from '@/features/community/StoryStateChip';
import { StoryText } from '@/features/community/StoryText';
import type { ModerationStory } from '@/services/api';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { useModerationAction } from './useModerationAction';

export function ModerationCard({ story }: { story: ModerationStory }): ReactNode {
  const confirm = useConfirm();
  const { mutate: applyAction, isPending } = useModerationAction(story.id);
  const reportCount = story.reasonCounts.reduce((sum, { count }) => sum + count, 0);
  const decisionProps = { isCompact: true, isDisabled: isPending, style: styles.decision };

  async function suspendAuthor(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Suspend this author?',
      message:
        'They won’t be able to share until you lift this or restore the story. Their journal is not affected.',
      confirmLabel: 'Suspend',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (isConfirmed) applyAction('suspend-author');
  }

  return (
    <Card gap="sm" testID="moderation-card">
      <Column gap="xs">
        <StoryText story={story} accessory={<StoryStateChip state={story.state} />} />
      </Column>
      <Divider />
      <Column gap="xs">
        <ThemedText variant="eyebrow">{formatCount(reportCount, 'report')}</ThemedText>
        {story.reasonCounts.map(({ reason, count }) => (
          <CountRow
            key={reason}
            icon="flag"
            color={reason === 'danger' ? 'danger' : 'highlight'}
            label={REPORT_REASON_LABELS[reason]}
            count={count}
          />
        ))}
      </Column>
      <Row gap="xs" wrap>
        <Button
          label={story.state === 'visible' ? 'Keep' : 'Restore'}
          icon={story.state === 'visible' ? 'check' : 'rotate-ccw'}
          variant="secondary"
          onPress={() => applyAction('restore')}
          {...decisionProps}
        />
        {story.state !== 'hidden' && (
          <Button
            label="Hide"
            icon="eye-off"
            onPress={() => applyAction('hide')}
            {...decisionProps}
          />
        )}
      </Row>
      <Button
        label={story.hasAuthorSuspension ? 'Lift suspension' : 'Suspend author'}
        variant="text"
        isDisabled={isPending}
        onPress={() =>
          story.hasAuthorSuspension ? applyAction('lift-suspension') : void suspendAuthor()
        }
        style={styles.suspension}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  decision: { flexGrow: 1, minWidth: '40%' },
  suspension: { marginVertical: -spacing.xs },
});
