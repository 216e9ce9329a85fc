import type { ReactNode } from 'react';

import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { SupportLine } from '@/data/crisisLines';

import { ContactButton } from './ContactButton';
import { buildCallLink, buildTextLink, formatTextLine } from './contactLinks';
import { SupportLineHeading } from './SupportLineHeading';

interface SupportLineDetailsProps {
  line: SupportLine;
  isPrimary?: boolean;
  /** A control beside the line's name. */
  accessory?: ReactNode;
}

export function SupportLineDetails({
  line,
  isPrimary = false,
  accessory,
}: SupportLineDetailsProps): ReactNode {
  const { name, phone, textLine, hours, note } = line;
  return (
    <Column gap="xs">
      <SupportLineHeading title={name} detail={hours} accessory={accessory} />
      <ContactButton
        label={`Call ${phone}`}
        icon="phone"
        variant={isPrimary ? 'primary' : 'secondary'}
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
