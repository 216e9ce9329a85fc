import type { ReactNode } from 'react';

import { useIsSingleColumn } from '@/hooks/useWindowLayout';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { ThemedText } from './ThemedText';

interface ButtonCardProps {
  title: string;
  description: string;
  isTinted?: boolean;
  /** A compact `Button`. */
  children: ReactNode;
}

/** A title and a description, with a button beside them, or below them when the text is large. */
export function ButtonCard({ title, description, isTinted, children }: ButtonCardProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  const Layout = isSingleColumn ? Column : Row;
  return (
    <Card isTinted={isTinted}>
      <Layout gap="sm">
        <Column fill={!isSingleColumn}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText variant="small" color="textSecondary">
            {description}
          </ThemedText>
        </Column>
        {children}
      </Layout>
    </Card>
  );
}
