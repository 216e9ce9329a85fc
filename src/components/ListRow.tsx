import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { useIsSingleColumn } from '@/hooks/useWindowLayout';
import { type ColorToken, sizes, spacing } from '@/theme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { SwitchTrack } from './SwitchTrack';
import { ThemedText } from './ThemedText';

interface RowContent {
  label: string;
  description?: string;
  icon?: IconName;
}

interface BaseRowProps extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  labelColor?: ColorToken;
  iconColor?: ColorToken;
  onPress: () => void;
  children: ReactNode;
}

function BaseRow({
  label,
  description,
  icon,
  labelColor,
  iconColor = 'primary',
  onPress,
  children,
  ...accessibilityProps
}: BaseRowProps): ReactNode {
  return (
    <PressableScale
      pressedScale={0.98}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {icon && <Icon name={icon} color={iconColor} />}
      <Column fill>
        <ThemedText color={labelColor}>{label}</ThemedText>
        {description && (
          <ThemedText variant="small" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </Column>
      {children}
    </PressableScale>
  );
}

interface LinkRowProps extends RowContent {
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function LinkRow({ value, isDestructive, ...rowProps }: LinkRowProps): ReactNode {
  const color = isDestructive ? 'danger' : undefined;
  const isValueBelowLabel = useIsSingleColumn() && !rowProps.description;
  return (
    <BaseRow
      labelColor={color}
      iconColor={color}
      description={isValueBelowLabel ? value : undefined}
      {...rowProps}
    >
      {value && !isValueBelowLabel && (
        <ThemedText variant="small" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </ThemedText>
      )}
      <Icon name="chevron-right" size={18} color="textTertiary" />
    </BaseRow>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <BaseRow role="switch" aria-checked={isOn} onPress={toggleSwitch} {...rowProps}>
      <SwitchTrack isOn={isOn} />
    </BaseRow>
  );
}

interface RadioRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactNode {
  function selectRow(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <BaseRow
      role="radio"
      aria-checked={isSelected}
      labelColor={isSelected ? 'primary' : undefined}
      onPress={selectRow}
      {...rowProps}
    >
      {isSelected && <Icon name="check" color="primary" />}
    </BaseRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '40%' },
});
