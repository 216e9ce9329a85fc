import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/DateTimePicker';

/** Takes a local timestamp as text: `enterText('Time', '2027-01-08T21:15')`. */
export function FakeDateTimePicker({ accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput aria-label={accessibilityLabel} onChangeText={(text) => onChange(new Date(text))} />
  );
}
