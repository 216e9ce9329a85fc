import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { useToast } from '@/contexts/ToastContext';
import { useApi } from '@/features/account/SessionContext';
import { REPORT_REASON_LABELS } from '@/features/community/labels';
import { removeCachedItem } from '@/features/community/pagedQuery';
import { STORY_ERROR_MESSAGES } from '@/features/community/storyErrors';
import { API_ENUMS, type ReportReason, type ReportRequest } from '@/services/api';

export function ReportStoryScreen({ route }: StaticScreenProps<{ storyId: string }>): ReactNode {
  const { storyId } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function reportStory(reason: ReportReason): Promise<void> {
    const request: ReportRequest = { reason };
    await api.post(`/stories/${storyId}/reports`, request);
    removeCachedItem(queryClient, '/stories', storyId);
    showToast('Thank you. You won’t see that story again.');
  }

  return (
    <ChoiceSheet
      title="What is wrong with this story?"
      message="A moderator will read it. The author won’t know who reported it."
      choices={API_ENUMS.ReportReason}
      labels={REPORT_REASON_LABELS}
      layout="rows"
      submitLabel="Send report"
      errorMessagesByCode={STORY_ERROR_MESSAGES}
      onSubmit={reportStory}
    />
  );
}
