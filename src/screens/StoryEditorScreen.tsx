import type { ReactNode } from 'react';

import { useProfile } from '@/features/account/SessionContext';
import { RulesAgreement } from '@/features/community/RulesAgreement';
import { StoryForm } from '@/features/community/StoryForm';

export function StoryEditorScreen(): ReactNode {
  return useProfile().hasAcceptedCommunityRules ? <StoryForm /> : <RulesAgreement />;
}
