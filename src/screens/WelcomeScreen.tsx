import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import { useServices } from '@/contexts/ServicesContext';
import { isAdult, parseBirthYear } from '@/features/account/ageGate';
import { WelcomeScene } from '@/features/tombstone/WelcomeScene';
import { fontFamilies, spacing } from '@/theme';

// The footer does not scroll, and must fit above the keyboard.
const MAX_FOOTER_FONT_SCALE = 1.3;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { birthYear: '' } });

  const submitBirthYear = handleSubmit((values) => {
    const currentYear = clock.getNow().getFullYear();
    const birthYear = parseBirthYear(values.birthYear, currentYear);
    if (birthYear === null) {
      setError('birthYear', { message: 'Enter the year you were born, like 1996.' });
    } else if (isAdult(birthYear, currentYear)) {
      navigation.navigate('SignIn', { birthYear });
    } else {
      navigation.reset({ routes: [{ name: 'Underage' }] });
    }
  });

  return (
    <Screen
      layout="form"
      contentStyle={styles.content}
      footer={
        <>
          <FormTextField
            control={control}
            name="birthYear"
            label="The year you were born"
            labelPosition="inside"
            placeholder="YYYY"
            inputMode="numeric"
            // The iOS number pad has no return key. This adds a Done button above it.
            returnKeyType="done"
            onSubmitEditing={() => void submitBirthYear()}
            maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
            style={styles.year}
          />
          <Button label="Continue" onPress={() => void submitBirthYear()} />
          <Column align="center">
            <ThemedText
              variant="small"
              color="textTertiary"
              align="center"
              maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
            >
              For adults 18 and over. Mossrose is a place to reflect. It is not therapy and does not
              replace professional help.
            </ThemedText>
            <Button
              variant="text"
              label="Need help right now?"
              onPress={() => navigation.navigate('Support', {})}
            />
          </Column>
        </>
      }
    >
      <WelcomeScene />
      <Entrance style={styles.titles}>
        <ThemedText role="heading" variant="display" align="center">
          Mossrose
        </ThemedText>
        <ThemedText variant="quote" color="textSecondary" align="center">
          {'Put down what hurts.\nSee what grows there.'}
        </ThemedText>
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 0, paddingHorizontal: 0 },
  titles: { gap: spacing.xxs, paddingBottom: spacing.xs },
  year: { fontFamily: fontFamilies.medium, fontSize: 20, textAlign: 'right' },
});
