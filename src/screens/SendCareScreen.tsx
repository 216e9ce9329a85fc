import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { playLightHaptic } from '@/animations/haptics';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { useApi } from '@/features/account/SessionContext';
import { recordSentCare } from '@/features/community/feedCache';
import { CARE_PHRASES } from '@/features/community/labels';
import { STORY_ERROR_MESSAGES } from '@/features/community/storyErrors';
import { API_ENUMS, type CareMessageRequest, type CarePhraseId } from '@/services/api';

export function SendCareScreen({ route }: StaticScreenProps<{ storyId: string }>): ReactNode {
  const { storyId } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();

  async function sendCare(phraseId: CarePhraseId): Promise<void> {
    const request: CareMessageRequest = { phraseId };
    await api.post(`/stories/${storyId}/care-messages`, request);
    recordSentCare(queryClient, storyId, phraseId);
    playLightHaptic();
  }

  return (
    <ChoiceSheet
      title="Send a note of care"
      message="They will see the words, but not your name."
      choices={API_ENUMS.CarePhraseId}
      labels={CARE_PHRASES}
      layout="tiles"
      submitLabel="Send note"
      errorMessagesByCode={STORY_ERROR_MESSAGES}
      onSubmit={sendCare}
    />
  );
}
