import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useProfile } from '@/features/account/SessionContext';
import { AppLockRow } from '@/features/appLock/AppLockRow';
import { LegalRow } from '@/features/legal/LegalRow';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { AiConsentRow } from '@/features/settings/AiConsentRow';
import { APPEARANCE, APPEARANCE_LABELS } from '@/features/settings/appearance';
import { SubscriptionCard } from '@/features/subscription/SubscriptionCard';
import { usePreference } from '@/features/sync/preferences';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { displayName, role } = useProfile();
  const [appearance] = usePreference(APPEARANCE);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionCard />
      <ReminderSettings />
      <ListGroup title="Privacy">
        <AppLockRow />
        <LinkRow
          icon="key"
          label="Recovery key"
          onPress={() => navigation.navigate('RecoveryKey')}
        />
        <LinkRow
          icon="download"
          label="Export my journal"
          onPress={() => navigation.navigate('Export')}
        />
        <AiConsentRow />
      </ListGroup>
      <ListGroup title="You">
        <LinkRow
          icon="user"
          label="Name and country"
          value={displayName ?? undefined}
          onPress={() => navigation.navigate('Profile')}
        />
        <LinkRow
          icon="moon"
          label="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>
      <ListGroup title="Community">
        <LinkRow
          icon="slash"
          label="Blocked authors"
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
        {role === 'moderator' && (
          <LinkRow
            icon="flag"
            label="Moderation"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ListGroup>
      <ListGroup title="Help">
        <LinkRow
          icon="life-buoy"
          label="Get support now"
          onPress={() => navigation.navigate('Support', {})}
        />
        <LinkRow
          icon="message-circle"
          label="Send feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
        <LinkRow icon="mail" label="Contact us" onPress={() => navigation.navigate('Contact')} />
      </ListGroup>
      <ListGroup title="About">
        <LegalRow icon="info" page="disclaimer" />
        <LegalRow icon="shield" page="privacy" />
        <LegalRow icon="file-text" page="terms" />
      </ListGroup>
      <ListGroup title="Account">
        <LinkRow icon="log-out" label="Sign out" onPress={() => navigation.navigate('SignOut')} />
        <LinkRow
          icon="trash-2"
          label="Delete my account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ThemedText variant="small" color="textTertiary" align="center">
        Mossrose {Constants.expoConfig?.version}
      </ThemedText>
    </Screen>
  );
}
