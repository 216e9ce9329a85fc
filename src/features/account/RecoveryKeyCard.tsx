import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { useCopyText } from '@/hooks/useCopyText';
import { applyOpacity, createThemedStyles, radii, spacing, TINT_OPACITY } from '@/theme';

import { splitCredential } from './credential';
import { useIsKeySaved } from './SessionContext';

const HIDDEN_GROUP = '••••';

/** Shows `credential` in groups, or dots for `null`. */
export function RecoveryKeyCard({ credential }: { credential: string | null }): ReactNode {
  const styles = useStyles();
  const copyKey = useCopyText({
    success: 'Key copied',
    failure: 'We couldn’t copy it. Please write it down.',
  });
  const isKeySaved = useIsKeySaved();
  const statusColor = isKeySaved ? 'success' : 'highlight';
  const groups = splitCredential(credential ?? '');
  // The spaces make a screen reader spell each group.
  const spelledKey = groups.map((group) => Array.from(group).join(' ')).join(', ');

  return (
    <Card isTinted gap="sm">
      <Row gap="xxs" wrap>
        <ThemedText variant="eyebrow" fill>
          Your key
        </ThemedText>
        <Icon name={isKeySaved ? 'check' : 'alert-circle'} size={14} color={statusColor} />
        <ThemedText variant="caption" color={statusColor}>
          {isKeySaved ? 'Saved' : 'Not saved yet'}
        </ThemedText>
      </Row>
      <Row
        wrap
        gap="xs"
        accessible
        role="img"
        aria-label={credential === null ? 'Your key is hidden' : spelledKey}
        testID="recovery-key"
      >
        {groups.map((group, index) => (
          <ThemedText key={index} variant="button" align="center" style={styles.group}>
            {group || HIDDEN_GROUP}
          </ThemedText>
        ))}
      </Row>
      {credential !== null && (
        <>
          <ThemedText variant="caption" color="textSecondary" align="center">
            Read each row from left to right.
          </ThemedText>
          <Button
            variant="secondary"
            isCompact
            icon="copy"
            label="Copy key"
            onPress={() => void copyKey(groups.join('-'))}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    overflow: 'hidden',
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: 2,
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
  },
}));
