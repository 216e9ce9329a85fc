import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { Row } from '@/components/Flex';
import { useProfile } from '@/features/account/SessionContext';
import { MAP_PRIVACY_MESSAGE } from '@/features/map/labels';
import { IS_HEART_PENDING } from '@/features/map/useHeartMutation';
import { WorldPreview } from '@/features/map/WorldImage';
import { usePreference } from '@/features/sync/preferences';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsShortWindow } from '@/hooks/useWindowLayout';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function CountryStep({ header, onComplete }: StepProps): ReactNode {
  const [country, setCountry] = useState(useProfile().country);
  const [, setIsHeartPending] = usePreference(IS_HEART_PENDING);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isWindowShort = useIsShortWindow();
  const showErrorToast = useErrorToast();

  // Each visit asks again, so that going back and pressing Skip adds no heart.
  const resetAnswer = useEffectEvent(() => void setIsHeartPending(false).catch(showErrorToast));
  useEffect(() => resetAnswer(), []);

  function completeStep(): void {
    setIsHeartPending(country !== null).then(() => onComplete({ country }), showErrorToast);
  }

  return (
    <OnboardingStep
      header={header}
      // The search results need the map's space to stay in view.
      artwork={!isKeyboardVisible && !isWindowShort && <WorldPreview country={country} />}
      title={'Add your heart\nto the map?'}
      message={MAP_PRIVACY_MESSAGE}
      footer={
        <Row gap="xs" align="stretch">
          {country && (
            <Button
              label="Undo"
              accessibilityLabel="Undo your choice"
              icon="rotate-ccw"
              variant="secondary"
              onPress={() => setCountry(null)}
            />
          )}
          <Button label="Continue" onPress={completeStep} style={{ flex: 1 }} />
        </Row>
      }
    >
      <CountrySearch selectedCode={country} onSelect={setCountry} />
    </OnboardingStep>
  );
}
