import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { ThemedText } from '@/components/ThemedText';
import { useToast } from '@/contexts/ToastContext';
import { useCopyText } from '@/hooks/useCopyText';

export function ContactActions({ email }: { email: string }): ReactNode {
  const showToast = useToast();
  const copyAddress = useCopyText({
    success: 'Address copied',
    failure: 'The address wasn’t copied.',
  });

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast('No mail app opened. You can copy the address instead.', 'danger'),
    );
  }

  return (
    <>
      <ThemedText variant="bodyStrong" align="center" selectable>
        {email}
      </ThemedText>
      <Button label="Write an email" icon="mail" onPress={openMailApp} />
      <Button
        label="Copy the address"
        icon="copy"
        variant="secondary"
        onPress={() => void copyAddress(email)}
      />
    </>
  );
}
