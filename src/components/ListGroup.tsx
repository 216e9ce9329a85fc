import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Column } from './Flex';
import { ThemedText } from './ThemedText';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="xs">
      {title && (
        <ThemedText role="heading" variant="eyebrow" style={styles.title}>
          {title}
        </ThemedText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
});
