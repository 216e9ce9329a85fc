import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '@/theme';

import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the theme's colors, without a frame. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.glow}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      style={[styles.text, style]}
      {...inputProps}
    />
  );
}

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  /** `hidden` keeps the label for screen readers when a heading already names the field. */
  labelPosition?: 'above' | 'inside' | 'hidden';
  icon?: IconName;
  errorMessage?: string | null;
  /** Shows a counter near this many code points. The form's validator enforces it. */
  characterLimit?: number;
}

export function TextField({
  label,
  labelPosition = 'above',
  icon,
  errorMessage,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      {labelPosition === 'above' && <ThemedText variant="eyebrow">{label}</ThemedText>}
      <Row
        gap="xs"
        style={[styles.frame, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={18} color="textTertiary" />}
        {labelPosition === 'inside' && (
          <ThemedText color="textSecondary" style={styles.insideLabel}>
            {label}
          </ThemedText>
        )}
        <ThemedTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
      </Row>
      {characterLimit !== undefined && (
        <CharacterCounter text={inputProps.value ?? ''} maxLength={characterLimit} />
      )}
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The frame around the input shows its focus.
  text: { color: colors.textPrimary, outlineStyle: 'solid', outlineWidth: 0 },
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  insideLabel: { flexShrink: 1 },
  // No lineHeight: on iOS it shifts the text of a single-line input below the center.
  input: {
    flex: 1,
    minWidth: '25%',
    minHeight: sizes.button,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: 14,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
