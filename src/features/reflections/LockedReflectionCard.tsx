import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { PressableScale } from '@/components/PressableScale';
import { useTheme } from '@/theme';

import { FINDING_GROUPS } from './findings';
import { ReflectionMessageCard } from './ReflectionMessageCard';

export function LockedReflectionCard({ isFlagged }: { isFlagged: boolean }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  // A flagged entry shows no promotional text, so that its support notice stays the main action.
  if (isFlagged) {
    return (
      <ListGroup>
        <LinkRow icon="lock" label="Reflection" value="Locked" onPress={openPaywall} />
      </ListGroup>
    );
  }

  return (
    // The whole card takes a tap. A screen reader reads its text and uses the button.
    <PressableScale
      role="none"
      accessible={false}
      focusable={false}
      pressedScale={0.98}
      onPress={openPaywall}
    >
      <ReflectionMessageCard
        icon="lock"
        title="There is more in these words."
        message="A reflection shows what you felt, how you protected yourself, and where you were strong."
      >
        <Row wrap justify="center" gap="xs">
          {FINDING_GROUPS.map(({ name, color }) => (
            <Chip key={name} label={name} tint={colors[color]} />
          ))}
        </Row>
        <Button label="Unlock reflections" onPress={openPaywall} />
      </ReflectionMessageCard>
    </PressableScale>
  );
}
