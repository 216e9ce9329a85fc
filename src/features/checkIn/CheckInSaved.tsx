import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import { useStrength } from '@/features/strength/useStrength';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme';

const COUNT_STEP_MS = 260;

export function CheckInSaved({ previousValue }: { previousValue: number }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { value } = useStrength();
  const [shownValue, setShownValue] = useState(previousValue);
  useAnnouncement(`Check-in saved. Your strength is ${value}.`);

  useEffect(() => {
    if (shownValue >= value) return;
    const timer = setTimeout(() => setShownValue(shownValue + 1), COUNT_STEP_MS);
    return () => clearTimeout(timer);
  }, [shownValue, value]);

  return (
    <Screen
      contentStyle={{ justifyContent: 'center' }}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Hero title="You showed up." message="Naming it is enough for now." />
      <Card style={{ alignItems: 'center' }}>
        <ThemedText variant="eyebrow">Your strength</ThemedText>
        <ThemedText variant="display">{Math.min(shownValue, value)}</ThemedText>
        <Chip
          label={value > previousValue ? `+${value - previousValue} for today` : 'Today is counted'}
          tint={colors.success}
        />
      </Card>
    </Screen>
  );
}
