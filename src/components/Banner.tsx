import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: 'highlight' | 'danger' | 'success';
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** An inline notice about a state, such as being offline or a failed save. */
export function Banner({
  message,
  icon = 'alert-circle',
  tone = 'highlight',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.banner}>
      <Icon name={icon} size={17} color={tone} />
      <ThemedText role="alert" variant="small" color={tone} fill style={styles.message}>
        {message}
      </ThemedText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { paddingVertical: 10 },
  action: { maxWidth: '40%' },
}));
