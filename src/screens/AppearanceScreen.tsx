import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { APPEARANCE } from '@/features/settings/appearance';
import { AppearanceOption } from '@/features/settings/AppearanceOption';
import { usePreference } from '@/features/sync/preferences';
import { useErrorToast } from '@/hooks/useErrorToast';
import { type AppearancePreference, spacing } from '@/theme';

const OPTIONS: AppearancePreference[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactNode {
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const [appearance, setAppearance] = usePreference(APPEARANCE);

  return (
    <Sheet title="Appearance" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Row role="radiogroup" gap="sm" align="flex-start" style={{ paddingVertical: spacing.xs }}>
        {OPTIONS.map((option) => (
          <AppearanceOption
            key={option}
            appearance={option}
            isSelected={option === appearance}
            onPress={() => void setAppearance(option).catch(showErrorToast)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
