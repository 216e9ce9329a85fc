import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ListRow';
import { useAiConsent } from '@/features/safety/useAiConsent';
import { useErrorToast } from '@/hooks/useErrorToast';

export function AiConsentRow(): ReactNode {
  const { hasAiConsent, requestAiConsent, withdrawAiConsent } = useAiConsent();
  const showErrorToast = useErrorToast();
  return (
    <SwitchRow
      icon="reflection"
      label="Let AI help"
      description="Transcripts, reflections and noticing danger"
      isOn={hasAiConsent}
      onChange={(isOn) =>
        void (isOn ? requestAiConsent() : withdrawAiConsent()).catch(showErrorToast)
      }
    />
  );
}
