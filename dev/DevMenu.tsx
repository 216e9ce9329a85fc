import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { ThemedText } from '@/components/ThemedText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createThemedStyles, radii, spacing } from '@/theme';

import { devControls } from './devControls';
import { DEV_SETTING_OPTIONS, type DevSettingName } from './devSettingOptions';
import { devSettings } from './devSettings';
import testLogins from '../server/dev/test_logins.json';

// `Object.keys` widens the keys to `string`.
const SETTING_NAMES = Object.keys(DEV_SETTING_OPTIONS) as DevSettingName[];

function SettingChoices({ name }: { name: DevSettingName }): ReactNode {
  const value = useStore(devSettings, (settings) => settings[name]);
  return (
    <Column>
      <ThemedText variant="eyebrow">{name.replace(/[A-Z]/g, ' $&')}</ThemedText>
      <Row wrap gap="xxs">
        {DEV_SETTING_OPTIONS[name].map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={String(option)}
            isSelected={option === value}
            onPress={() => devControls.updateSettings({ [name]: option })}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Opens from a handle on the left edge of the screen. */
export function DevMenu(): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { run, error } = useAsyncAction(async (action: () => Promise<void>) => {
    await action();
    setIsOpen(false);
  });

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Row justify="space-between">
        <ThemedText variant="title">Dev menu</ThemedText>
        <Button label="Close" isCompact onPress={() => setIsOpen(false)} />
      </Row>
      <ErrorBanner error={error} />
      <ListGroup title="Test logins">
        {testLogins.map(({ name, label, credential }) => (
          <LinkRow
            key={name}
            label={label}
            onPress={() => run(() => devControls.switchLogin(credential))}
          />
        ))}
      </ListGroup>
      {SETTING_NAMES.map((name) => (
        <SettingChoices key={name} name={name} />
      ))}
      <ListGroup title="This device">
        <LinkRow label="Restart the app" onPress={() => run(devControls.restartApp)} />
        <LinkRow label="Expire the token" onPress={() => run(devControls.expireToken)} />
        <LinkRow
          label="Erase the device"
          isDestructive
          onPress={() => run(devControls.eraseDevice)}
        />
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    left: -6,
    width: 16,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
    opacity: 0.6,
  },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: 64 },
}));
