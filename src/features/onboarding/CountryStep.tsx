import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { IconBadge } from '@/components/IconBadge';
import { useProfile } from '@/features/account/SessionContext';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function CountryStep({ header, onComplete }: StepProps): ReactNode {
  const [country, setCountry] = useState(useProfile().country);
  return (
    <OnboardingStep
      header={header}
      artwork={<IconBadge icon="globe" size={72} />}
      title="Where in the world are you?"
      message="Only the country, and only if you like. We never read your location."
      footer={<Button label="Continue" onPress={() => onComplete({ country })} />}
    >
      <CountrySearch selectedCode={country} onSelect={setCountry} />
    </OnboardingStep>
  );
}
