import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { DateTimeRow } from '@/components/DateTimeRow';
import { useToday } from '@/hooks/useClock';

interface ReminderTimeRowProps {
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactNode {
  const today = useToday();
  return (
    <DateTimeRow
      mode="time"
      label="Time"
      value={parseISO(`${today}T${time}`)}
      onChange={(value) => onChange(format(value, 'HH:mm'))}
    />
  );
}
