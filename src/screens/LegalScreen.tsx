import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { LEGAL_DOCUMENTS, type LegalPage } from '@/features/legal/legalDocuments';
import { spacing } from '@/theme';

export function LegalScreen({ route }: StaticScreenProps<{ page: LegalPage }>): ReactNode {
  const navigation = useNavigation();
  const { page } = route.params;
  const { title, summary, sections } = LEGAL_DOCUMENTS[page];

  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={{ gap: spacing.lg }}>
      <Card isTinted>
        <ThemedText variant="quote">{summary}</ThemedText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="xs">
          <ThemedText role="heading" variant="heading">
            {heading}
          </ThemedText>
          {paragraphs.map((paragraph) => (
            <ThemedText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </ThemedText>
          ))}
        </Column>
      ))}
      {page === 'disclaimer' ? (
        <Button
          label="Get support now"
          icon="life-buoy"
          onPress={() => navigation.navigate('Support', {})}
        />
      ) : (
        <Button
          label="Contact us"
          icon="mail"
          variant="secondary"
          onPress={() => navigation.navigate('Contact')}
        />
      )}
    </Screen>
  );
}
