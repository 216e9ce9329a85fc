import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { CommunityRules } from '@/features/community/CommunityRules';

export function CommunityRulesScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Sheet
      title="Community rules"
      footer={<Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />}
    >
      <CommunityRules />
    </Sheet>
  );
}
