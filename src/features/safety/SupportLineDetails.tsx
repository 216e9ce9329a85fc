import type { ReactNode } from 'react';

import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';

import { ContactButton } from './ContactButton';
import { buildCallLink, buildTextLink, formatTextLine } from './contactLinks';
import type { LabeledLine } from './supportContent';
import { SupportLineHeading } from './SupportLineHeading';

interface SupportLineDetailsProps {
  line: LabeledLine;
  /** A control beside the line's name. */
  accessory?: ReactNode;
}

export function SupportLineDetails({ line, accessory }: SupportLineDetailsProps): ReactNode {
  const { name, phone, textLine, hours, note, purpose } = line;
  return (
    <Column gap="xs">
      {purpose && <ThemedText variant="eyebrow">{purpose}</ThemedText>}
      <SupportLineHeading title={name} detail={hours} accessory={accessory} />
      <ContactButton
        label={`Call ${phone}`}
        icon="phone"
        variant={purpose ? 'secondary' : 'primary'}
        link={buildCallLink(phone)}
      />
      {textLine && (
        <ContactButton
          label={`Text ${formatTextLine(textLine)}`}
          icon="message-circle"
          variant="secondary"
          link={buildTextLink(textLine)}
        />
      )}
      {note && (
        <ThemedText variant="small" color="textSecondary" align="center">
          {note}
        </ThemedText>
      )}
    </Column>
  );
}
