import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { MessageState } from './MessageState';
import { Screen } from './Screen';
import { BackgroundGradient } from './ScreenBackground';

interface StorageGateProps<Resource> {
  openResource: () => Promise<Resource>;
  children: (resource: Resource) => ReactNode;
}

/**
 * Renders its children once `openResource` has read local storage. A failed read is an error
 * screen, so that nothing can mistake it for an empty journal and write over it.
 */
export function StorageGate<Resource extends object>({
  openResource,
  children,
}: StorageGateProps<Resource>): ReactNode {
  const [resource, setResource] = useState<Resource | null>(null);
  const { run, error } = useAsyncAction(async () => setResource(await openResource()));
  const openOnMount = useEffectEvent(run);

  useEffect(() => openOnMount(), []);

  useEffect(() => {
    if (error !== null) hideSplashScreen();
  }, [error]);

  if (resource) return children(resource);
  if (error === null) return <BackgroundGradient />;
  return (
    <Screen>
      <MessageState
        icon="book"
        title="We couldn’t open your journal."
        message="Nothing has been changed or erased. Try again, or restart your phone and update Mossrose if this keeps happening."
        action={{ label: 'Try again', onPress: run }}
      />
    </Screen>
  );
}
