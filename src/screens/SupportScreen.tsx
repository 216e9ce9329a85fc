import { type StaticScreenProps, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { ScreenBackground } from '@/components/ScreenBackground';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import { SupportFooter } from '@/features/safety/SupportFooter';
import { SupportHeader } from '@/features/safety/SupportHeader';
import { SupportResourceList } from '@/features/safety/SupportResourceList';
import { useSupportRegion } from '@/features/safety/useSupportRegion';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { RiskCategory } from '@/services/api';

type SupportScreenProps = StaticScreenProps<{ category?: RiskCategory; savedMessage?: string }>;

export function SupportScreen({ route }: SupportScreenProps): ReactNode {
  const { category: topic = 'general', savedMessage } = route.params;
  const [countryCode, selectRegion] = useSupportRegion();
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  const isFocused = useIsFocused();
  useHardwareBack(() => setIsPickingRegion(false), isPickingRegion && isFocused);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      {/* Covers the screen behind the sheet, which may show a tombstone. */}
      <ScreenBackground />
      {isPickingRegion ? (
        <Sheet
          key="region"
          title="Where are you right now?"
          footer={
            <Button label="Cancel" variant="secondary" onPress={() => setIsPickingRegion(false)} />
          }
        >
          <CountrySearch
            selectedCode={countryCode}
            onSelect={(selectedCode) => {
              selectRegion(selectedCode);
              setIsPickingRegion(false);
            }}
          />
        </Sheet>
      ) : (
        <Sheet footer={<SupportFooter savedMessage={savedMessage} />}>
          <SupportHeader topic={topic} />
          <SupportResourceList
            topic={topic}
            countryCode={countryCode}
            onChangeRegion={() => setIsPickingRegion(true)}
          />
          <ThemedText variant="caption" color="textTertiary" align="center">
            Mossrose never contacts anyone for you. The safety check on this phone knows English
            only, and it can be wrong.
          </ThemedText>
        </Sheet>
      )}
    </>
  );
}
