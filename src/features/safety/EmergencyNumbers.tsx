import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { EmergencyNumber } from '@/data/crisisLines';
import { spacing } from '@/theme';

import { buildCallLink } from './contactLinks';
import { useContactLink } from './useContactLink';

export function EmergencyNumbers({ numbers }: { numbers: EmergencyNumber[] }): ReactNode {
  const { openLink, failureMessage } = useContactLink();
  return (
    <Column>
      <Row wrap justify="center" style={{ columnGap: numbers.length > 1 ? spacing.sm : 0 }}>
        <ThemedText
          variant="label"
          color="textSecondary"
          align="center"
          style={numbers.length !== 1 && { width: '100%' }}
        >
          In immediate danger, call{numbers.length === 0 && ' your emergency number.'}
        </ThemedText>
        {numbers.map(({ number, service }) => {
          const label = service ? `${number} ${service}` : number;
          return (
            <Button
              key={number}
              label={label}
              accessibilityLabel={`Call ${label}`}
              variant="text"
              onPress={() => openLink(buildCallLink(number))}
            />
          );
        })}
      </Row>
      {failureMessage && <Banner message={failureMessage} />}
    </Column>
  );
}
