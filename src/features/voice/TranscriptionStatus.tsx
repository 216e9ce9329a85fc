import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { useHasValidToken } from '@/features/account/SessionContext';
import { useAiConsent } from '@/features/safety/useAiConsent';
import { useRecord, useUserData } from '@/features/sync/UserDataContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ColorToken } from '@/theme';

interface StatusLineProps {
  icon: IconName;
  message: string;
  color?: ColorToken;
  action?: { label: string; onPress: () => void };
}

function StatusLine({ icon, message, color = 'textTertiary', action }: StatusLineProps): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="xxs">
      <Icon name={icon} size={13} color={color} />
      <ThemedText variant="caption" color={color} fill>
        {message}
      </ThemedText>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

/** Says why the voice note with `noteId` has no transcript yet. */
export function TranscriptionStatus({ noteId }: { noteId: string }): ReactNode {
  const { transcriptions } = useUserData();
  const record = useRecord('media', noteId);
  const isOnline = useIsOnline();
  const hasValidToken = useHasValidToken();
  const { hasAiConsent, requestAiConsent } = useAiConsent();
  const hasFailed = useStore(transcriptions.state, (state) => state.failedIds.has(noteId));
  const showErrorToast = useErrorToast();

  async function retryTranscription(): Promise<void> {
    if (await requestAiConsent()) await transcriptions.retryNote(noteId);
  }

  const retry = useAsyncAction(() => retryTranscription().catch(showErrorToast));

  if (record && !record.isCapturedLocally) return null;
  if (!hasAiConsent) {
    return (
      <StatusLine
        icon="type"
        message="AI can write this down for you."
        action={{ label: 'Turn on', onPress: retry.run }}
      />
    );
  }
  if (!isOnline || !hasValidToken) {
    return <StatusLine icon="cloud-off" message="We’ll write this down once you’re connected." />;
  }
  if (hasFailed) {
    return (
      <StatusLine
        icon="alert-circle"
        color="danger"
        message="We couldn’t write this down. Your voice note is safe."
        action={{ label: 'Try again', onPress: retry.run }}
      />
    );
  }
  return <StatusLine icon="feather" color="primary" message="Writing down your words…" />;
}
