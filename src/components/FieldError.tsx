import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ThemedText } from './ThemedText';

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <ThemedText role="alert" variant="small" color="danger">
      {message}
    </ThemedText>
  );
}
