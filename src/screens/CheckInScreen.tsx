import { type ReactNode, useState } from 'react';

import { CheckInForm } from '@/features/checkIn/CheckInForm';
import { CheckInSaved } from '@/features/checkIn/CheckInSaved';
import { useStrength } from '@/features/strength/useStrength';

export function CheckInScreen(): ReactNode {
  const [initialValue] = useState(useStrength().value);
  const [isSaved, setIsSaved] = useState(false);

  if (isSaved) return <CheckInSaved previousValue={initialValue} />;
  return <CheckInForm onSaved={() => setIsSaved(true)} />;
}
