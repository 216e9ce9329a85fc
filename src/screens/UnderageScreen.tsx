import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';

export function UnderageScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      contentStyle={{ justifyContent: 'center' }}
      footer={
        <>
          <Button
            label="Find someone to talk to"
            icon="life-buoy"
            onPress={() => navigation.navigate('Support', {})}
          />
          <ThemedText variant="small" color="textTertiary" align="center">
            No account was made, and nothing was saved.
          </ThemedText>
        </>
      }
    >
      <Hero
        title="Mossrose is for adults."
        message="You need to be 18 or older to use it. What you feel is real, and you deserve someone to talk to. An adult you trust is a good place to start."
      />
    </Screen>
  );
}
