import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

/** The picker is shown for as long as it is mounted. Screens use it through `DateTimeRow`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  /** Applies to the `date` mode only. */
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when the picker has closed itself, as Android's dialog does. */
  onClose: () => void;
}

function WheelPicker({
  mode,
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      accessibilityLabel={accessibilityLabel}
      value={value}
      maximumDate={maximumDate}
      textColor={colors.textPrimary}
      themeVariant={scheme}
      onValueChange={(_event, nextValue) => onChange(nextValue)}
      style={{ alignSelf: 'center', maxWidth: '100%' }}
    />
  );
}

function DialogPicker({ mode, value, maximumDate, onChange, onClose }: DateTimePickerProps): null {
  // The library's component reopens the dialog whenever a callback changes, which resets its value.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, nextValue) => {
        onClose();
        onChange(nextValue);
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <WheelPicker {...props} />;
}
