import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';

export function SupportFooter({ savedMessage }: { savedMessage?: string }): ReactNode {
  const navigation = useNavigation();
  const isAboveEntry = useNavigationState(
    ({ routes }) => routes.findLast(({ name }) => name !== 'Support')?.name === 'EntryDetail',
  );

  return (
    <Column gap="xxs">
      <Divider />
      <Row gap="xs" justify="center">
        {savedMessage && (
          <>
            <Icon name="check" size={16} color="success" />
            <ThemedText variant="small" color="success" fill>
              {savedMessage}
            </ThemedText>
          </>
        )}
        <Button
          label={isAboveEntry ? 'Back to my entry' : 'Close'}
          variant="text"
          onPress={() => navigation.goBack()}
          style={{ maxWidth: '50%' }}
        />
      </Row>
    </Column>
  );
}
