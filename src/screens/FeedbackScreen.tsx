import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { FeedbackForm } from '@/features/feedback/FeedbackForm';

export function FeedbackScreen(): ReactNode {
  const navigation = useNavigation();
  const [isSent, setIsSent] = useState(false);

  if (!isSent) return <FeedbackForm onSent={() => setIsSent(true)} />;
  return (
    <Screen header={<ScreenHeader />}>
      <MessageState
        title="Thank you."
        message="Your message reached us."
        action={{ label: 'Done', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
