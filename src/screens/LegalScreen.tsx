import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { LEGAL_DOCUMENTS, type LegalPage } from '@/features/legal/legalDocuments';
import { spacing } from '@/theme';

export function LegalScreen({ route }: StaticScreenProps<{ page: LegalPage }>): ReactNode {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.page];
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
    </Screen>
  );
}
