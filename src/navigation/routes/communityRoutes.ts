import { use } from 'react';

import { ProfileContext } from '@/features/account/SessionContext';
import { BlockedAuthorsScreen } from '@/screens/BlockedAuthorsScreen';
import { CommunityRulesScreen } from '@/screens/CommunityRulesScreen';
import { ModerationScreen } from '@/screens/ModerationScreen';
import { OwnStoriesScreen } from '@/screens/OwnStoriesScreen';
import { ReportStoryScreen } from '@/screens/ReportStoryScreen';
import { SendCareScreen } from '@/screens/SendCareScreen';
import { StoryEditorScreen } from '@/screens/StoryEditorScreen';
import { StoryOptionsScreen } from '@/screens/StoryOptionsScreen';

import { sheetOptions, taskOptions } from '../screenOptions';

function useIsModerator(): boolean {
  return use(ProfileContext)?.role === 'moderator';
}

export const communityRoutes = {
  StoryEditor: { screen: StoryEditorScreen, options: taskOptions },
  CommunityRules: { screen: CommunityRulesScreen, options: sheetOptions },
  StoryOptions: { screen: StoryOptionsScreen, options: sheetOptions },
  SendCare: { screen: SendCareScreen, options: sheetOptions },
  ReportStory: { screen: ReportStoryScreen, options: sheetOptions },
  OwnStories: OwnStoriesScreen,
  BlockedAuthors: BlockedAuthorsScreen,
  Moderation: { screen: ModerationScreen, if: useIsModerator },
};
