import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ThemedText } from '@/components/ThemedText';

import { ContactButton } from './ContactButton';
import { buildPageLink } from './contactLinks';
import { EmergencyNumbers } from './EmergencyNumbers';
import { RegionButton } from './RegionButton';
import { SecondaryLines } from './SecondaryLines';
import { selectSupportResources, type SupportTopic } from './supportContent';
import { SupportLineDetails } from './SupportLineDetails';
import { SupportLineHeading } from './SupportLineHeading';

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
  const resources = selectSupportResources(topic, countryCode);
  const hasLines = resources.primaryLines.length > 0;
  const regionButton = <RegionButton countryCode={countryCode} onPress={onChangeRegion} />;

  return (
    <>
      {topic === 'abuse' && (
        <ThemedText variant="small" color="highlight" align="center">
          Calls and texts may show in this phone’s history. If someone checks it, use another.
        </ThemedText>
      )}
      <Card gap="sm">
        {resources.primaryLines.map((line, index) => (
          <SupportLineDetails
            key={line.name}
            line={line}
            isPrimary
            accessory={index === 0 && regionButton}
          />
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
        {resources.isAbuseLineMissing && (
          <ThemedText variant="small" color="textSecondary" align="center">
            This is a general crisis line. “Find more help” can look for an abuse line near you.
          </ThemedText>
        )}
      </Card>
      <EmergencyNumbers numbers={resources.emergencyNumbers} />
      <ContactButton
        label="Find more help"
        icon="external-link"
        variant={hasLines ? 'secondary' : 'primary'}
        link={buildPageLink(resources.helpPageUrl)}
      />
      <SecondaryLines title={resources.secondaryTitle} lines={resources.secondaryLines} />
    </>
  );
}
