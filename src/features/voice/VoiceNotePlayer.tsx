import type { ReactNode } from 'react';

import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ThemedText } from '@/components/ThemedText';
import type { Attachment } from '@/features/media/attachments';
import { useMediaUri } from '@/features/media/useMediaUri';
import { applyOpacity, createThemedStyles, radii, spacing } from '@/theme';

import { formatDuration } from './formatDuration';
import { SeekBar } from './SeekBar';
import { useNotePlayback } from './useNotePlayback';

interface VoiceNotePlayerProps {
  note: Attachment;
  /** What screen readers call it, such as "voice note 2". */
  name: string;
  onRemove?: () => void;
}

export function VoiceNotePlayer({ note, name, onRemove }: VoiceNotePlayerProps): ReactNode {
  const styles = useStyles();
  const { uri, hasFailed, retryLoad } = useMediaUri(note);
  const { isPlaying, positionSec, togglePlayback, seekTo } = useNotePlayback(uri);
  const durationSec = note.durationSec ?? 0;

  return (
    <Row gap="xs" style={[styles.player, onRemove && styles.removable]}>
      {hasFailed ? (
        <IconButton
          icon="download-cloud"
          variant="primary"
          accessibilityLabel={`Download ${name}`}
          onPress={retryLoad}
        />
      ) : (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="primary"
          accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
          isDisabled={uri === null}
          onPress={togglePlayback}
        />
      )}
      {uri === null ? (
        <ThemedText variant="small" color="textSecondary" fill>
          {hasFailed ? 'Not on this phone yet' : 'Loading…'}
        </ThemedText>
      ) : (
        <SeekBar
          accessibilityLabel={`Position in ${name}`}
          waveform={note.waveform}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekTo}
        />
      )}
      <Row>
        <ThemedText variant="caption" color="textSecondary" style={styles.time}>
          {formatDuration(positionSec > 0 ? positionSec : durationSec)}
        </ThemedText>
        {onRemove && (
          <IconButton
            icon="x"
            variant="plain"
            color="textSecondary"
            accessibilityLabel={`Remove ${name}`}
            onPress={onRemove}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: {
    padding: spacing.xxs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.1),
  },
  removable: { paddingRight: 0 },
  time: { fontVariant: ['tabular-nums'] },
}));
