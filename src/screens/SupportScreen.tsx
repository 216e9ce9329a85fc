import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { RoseArt } from '@/components/RoseArt';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import type { RiskCategory } from '@/features/safety/detectRisk';
import { SUPPORT_MESSAGES } from '@/features/safety/supportContent';
import { SupportFooter } from '@/features/safety/SupportFooter';
import { SupportResourceList } from '@/features/safety/SupportResourceList';
import { useSupportRegion } from '@/features/safety/useSupportRegion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

type SupportScreenProps = StaticScreenProps<{ category?: RiskCategory; savedMessage?: string }>;

export function SupportScreen({ route }: SupportScreenProps): ReactNode {
  const { category: topic = 'general', savedMessage } = route.params;
  const { title, message } = SUPPORT_MESSAGES[topic];
  const [countryCode, selectRegion] = useSupportRegion();
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  if (isPickingRegion) {
    return (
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
    );
  }

  return (
    <Sheet footer={<SupportFooter savedMessage={savedMessage} />}>
      <View style={styles.rose}>
        <RoseArt size={104} />
      </View>
      <ThemedText role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
      <SupportResourceList
        topic={topic}
        countryCode={countryCode}
        onChangeRegion={() => setIsPickingRegion(true)}
      />
      <ThemedText variant="small" color="textTertiary" align="center">
        Mossrose never contacts anyone for you. The check on this phone knows English phrases only,
        and it can be wrong.
      </ThemedText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rose: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
  title: { maxWidth: 280, alignSelf: 'center' },
});
