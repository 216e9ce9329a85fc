import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useConfirm } from '@/contexts/DialogContext';
import { useSession } from '@/features/account/SessionContext';
import { requestDeletion } from '@/features/account/sessionRequests';
import { useReauthentication } from '@/features/appLock/useReauthentication';
import { useSubscription } from '@/features/subscription/useSubscription';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/services/api';

const DELETION_EFFECTS: FeatureListItem[] = [
  {
    icon: 'smartphone',
    title: 'Right away',
    description:
      'You are signed out and this phone is cleared. Your stories and your heart on the map disappear.',
  },
  {
    icon: 'clock',
    title: 'Within 30 days',
    description:
      'Your entries, photos, voice notes and all the rest are erased from our server, usually in minutes.',
  },
  {
    icon: 'credit-card',
    title: 'Billing is separate',
    description: 'If you have Plus, cancel it in your app store, or it will keep renewing.',
  },
];

export function DeleteAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const userData = useUserData();
  const confirm = useConfirm();
  const reauthenticate = useReauthentication();
  const isOnline = useIsOnline();
  const subscription = useSubscription();

  const deletion = useAsyncAction(async () => {
    if (!(await reauthenticate())) return;
    await requestDeletion(session.api);
    await session.signOut(userData.close);
  });

  const confirmation = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete everything?',
      message:
        'Your journal and stories are erased from this phone now, and from our server within 30 days. This doesn’t cancel a subscription.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  });

  function renderNotice(): ReactNode {
    if (!isOnline) {
      return <Banner icon="cloud-off" message="Deleting your account needs a connection." />;
    }
    if (hasErrorCode(deletion.error, 'invalid_token')) return <ConnectionBanner />;
    if (deletion.error === null) return null;
    return <Banner tone="danger" message="We couldn’t confirm the deletion. Please try again." />;
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <>
          {renderNotice()}
          <Button
            variant="danger"
            icon="trash-2"
            label="Delete everything"
            isDisabled={!isOnline}
            isLoading={deletion.isRunning}
            onPress={confirmation.run}
          />
        </>
      }
    >
      <ThemedText role="heading" variant="subtitle">
        It’s yours to erase.
      </ThemedText>
      <ThemedText color="textSecondary">This can’t be undone.</ThemedText>
      <FeatureList items={DELETION_EFFECTS} />
      <ListGroup title="Before you go">
        <LinkRow
          icon="download"
          label="Export a copy"
          onPress={() => navigation.navigate('Export')}
        />
        {subscription.status === 'active' && (
          <LinkRow
            icon="external-link"
            label="Manage my subscription"
            onPress={subscription.openManagePage}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
