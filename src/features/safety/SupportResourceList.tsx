import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { EmergencyNumber } from '@/data/crisisLines';

import { ContactButton } from './ContactButton';
import { buildCallLink, buildPageLink } from './contactLinks';
import { RegionButton } from './RegionButton';
import { selectSupportResources, type SupportTopic } from './supportContent';
import { SupportLineDetails } from './SupportLineDetails';
import { SupportLineHeading } from './SupportLineHeading';

function EmergencyNumbers({ numbers }: { numbers: EmergencyNumber[] }): ReactNode {
  if (numbers.length === 0) {
    return (
      <ThemedText variant="label" align="center">
        In immediate danger, call your local emergency number.
      </ThemedText>
    );
  }
  return numbers.map(({ number, service }, index) => (
    <ContactButton
      key={number}
      label={`${index === 0 ? 'In immediate danger,' : 'or'} call ${number}${service ? ` (${service})` : ''}`}
      variant="text"
      link={buildCallLink(number)}
    />
  ));
}

interface SupportResourceListProps {
  topic: SupportTopic;
  countryCode: string | null;
  onChangeRegion: () => void;
}

export function SupportResourceList({
  topic,
  countryCode,
  onChangeRegion,
}: SupportResourceListProps): ReactNode {
  const { primaryLines, secondaryLines, emergencyNumbers, helpPageUrl, isAbuseLineMissing } =
    selectSupportResources(topic, countryCode);
  const hasLines = primaryLines.length > 0;
  const regionButton = <RegionButton countryCode={countryCode} onPress={onChangeRegion} />;

  return (
    <>
      {topic === 'abuse' && (
        <Banner
          icon="eye"
          message="Calls, texts and pages may show in this phone’s history. If someone checks it, use another phone."
        />
      )}
      <Card gap="md">
        {primaryLines.map((line, index) => (
          <SupportLineDetails key={line.name} line={line} accessory={index === 0 && regionButton} />
        ))}
        {!hasLines && (
          <>
            <SupportLineHeading
              title={countryCode ? 'We have no line listed here.' : 'Where are you?'}
              accessory={regionButton}
            />
            <ThemedText variant="small" color="textSecondary">
              “Find more help” opens a list of support lines around the world. You could also ask
              someone you trust to stay with you.
            </ThemedText>
          </>
        )}
        {isAbuseLineMissing && (
          <ThemedText variant="small" color="textSecondary" align="center">
            This is a general crisis line. “Find more help” can look for an abuse line near you.
          </ThemedText>
        )}
      </Card>
      <Column gap={hasLines ? 'xxs' : 'sm'}>
        <ContactButton
          label="Find more help"
          icon="external-link"
          variant={hasLines ? 'secondary' : 'primary'}
          link={buildPageLink(helpPageUrl)}
        />
        <EmergencyNumbers numbers={emergencyNumbers} />
      </Column>
      {secondaryLines.map((line) => (
        <Card key={line.name}>
          <SupportLineDetails line={line} />
        </Card>
      ))}
    </>
  );
}
