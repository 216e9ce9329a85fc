import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { OnlineListScreen } from '@/features/community/OnlineListScreen';
import { StoryFeed } from '@/features/community/StoryFeed';

export function CommunityScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <OnlineListScreen
      header={
        <ScreenHeader title="Community" leading="none">
          <IconButton
            icon="inbox"
            accessibilityLabel="Your stories"
            onPress={() => navigation.navigate('OwnStories')}
          />
        </ScreenHeader>
      }
    >
      <StoryFeed />
    </OnlineListScreen>
  );
}
