import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { Row } from '@/components/Flex';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';
import { useIsShortWindow } from '@/hooks/useWindowLayout';

import { OnboardingStep, type StepProps } from './OnboardingStep';

const AI_USES: FeatureListItem[] = [
  {
    icon: 'life-buoy',
    title: 'Noticing danger',
    description: 'It reads each entry you save, so we can point you to help.',
  },
  {
    icon: 'mic',
    title: 'Voice into text',
    description: 'It listens to your voice notes and adds the words to your entry.',
  },
  {
    icon: 'reflection',
    title: 'Reflections',
    description: 'If you subscribe, it reflects on an entry when you ask.',
  },
];

export function AiConsentStep({ header, onComplete }: StepProps): ReactNode {
  const isWindowShort = useIsShortWindow();
  return (
    <OnboardingStep
      header={header}
      artwork={!isWindowShort && <IconBadge icon="reflection" size={72} />}
      title="Would you like AI to help with your words?"
      message="It runs on Mossrose’s own servers and gets your words without your name or country. You can change this in Settings."
      footer={
        <Row gap="xs" align="stretch">
          <Button
            label="Not now"
            variant="secondary"
            onPress={() => onComplete({ hasAiConsent: false })}
            style={{ flex: 1 }}
          />
          <Button
            label="Allow AI"
            onPress={() => onComplete({ hasAiConsent: true })}
            style={{ flex: 1 }}
          />
        </Row>
      }
    >
      <FeatureList items={AI_USES} />
      <ThemedText variant="small" color="textSecondary">
        Without AI, this phone still looks for phrases that suggest danger, in English only.
      </ThemedText>
    </OnboardingStep>
  );
}
