import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { ThemedText } from '@/components/ThemedText';
import { useApi } from '@/features/account/SessionContext';
import { ContactActions } from '@/features/legal/ContactActions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ContactDetails } from '@/services/api';

/** It also opens while signed out, where there is no query client. */
export function ContactScreen(): ReactNode {
  const api = useApi();
  const [email, setEmail] = useState<string | null>(null);
  const { run: loadEmail, error } = useAsyncAction(async () =>
    setEmail((await api.get<ContactDetails>('/contact')).data.email),
  );
  const loadOnMount = useEffectEvent(loadEmail);

  useEffect(() => loadOnMount(), []);

  return (
    <Sheet title="Contact us">
      <ThemedText color="textSecondary" align="center">
        For questions about Mossrose or your data. Please keep your recovery key out of any email.
      </ThemedText>
      {email !== null && <ContactActions email={email} />}
      {email === null && error === null && (
        <Skeleton accessibilityLabel="Loading the address" cardCount={1} />
      )}
      <ErrorBanner error={error} />
      {error !== null && <Button label="Try again" onPress={loadEmail} />}
    </Sheet>
  );
}
