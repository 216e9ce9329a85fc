import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { fontFamilies, radii, spacing, typography, useTheme } from '@/theme';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A year that is still being typed, such as 0002, is a complete date to the browser.
const MINIMUM_DATE = '1900-01-01';

export function BrowserDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      required
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={mode === 'date' ? MINIMUM_DATE : undefined}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(parse(target.value, pattern, value));
      }}
      style={{
        marginBottom: spacing.md,
        padding: spacing.sm,
        border: `1px solid ${colors.primary}`,
        borderRadius: radii.field,
        outline: 'none',
        background: colors.surface,
        color: colors.textPrimary,
        colorScheme: scheme,
        fontFamily: fontFamilies.medium,
        fontSize: typography.heading.fontSize,
        textAlign: 'center',
      }}
    />
  );
}
