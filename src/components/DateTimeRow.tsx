import { type ReactNode, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { formatDate, formatTime, toLocalDate } from '@/utils/dates';

import { LinkRow } from './ListRow';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'accessibilityLabel' | 'onClose'> {
  label: string;
}

/** A `ListGroup` row that shows `value` and opens the system's picker for it. */
export function DateTimeRow({ label, ...pickerProps }: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  return (
    <>
      <LinkRow
        icon={mode === 'time' ? 'clock' : 'calendar'}
        label={label}
        value={mode === 'time' ? formatTime(value) : formatDate(toLocalDate(value), 'd MMM yyyy')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          accessibilityLabel={label}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
