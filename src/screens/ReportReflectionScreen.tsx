import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { useToast } from '@/contexts/ToastContext';
import { useApi } from '@/features/account/SessionContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { API_ENUMS, type ReflectionReportReason } from '@/services/api';

const REASON_LABELS: Record<ReflectionReportReason, string> = {
  inaccurate: 'It misread my words',
  hurtful: 'It felt hurtful',
  unsafe: 'It suggested something unsafe',
  other: 'Something else',
};

type ReportReflectionScreenProps = StaticScreenProps<{ reflectionId: string }>;

export function ReportReflectionScreen({ route }: ReportReflectionScreenProps): ReactNode {
  const { reflectionId } = route.params;
  const api = useApi();
  const { records } = useUserData();
  const showToast = useToast();
  const [shouldRemove, setShouldRemove] = useState(false);

  async function reportReflection(reason: ReflectionReportReason): Promise<void> {
    await api.put(`/reflections/${reflectionId}/report`, { reason });
    if (shouldRemove) await records.deleteRecord(reflectionId);
    showToast('Thank you for telling us.');
  }

  return (
    <ChoiceSheet
      title="What felt wrong?"
      message="Our team will see this reflection and the words it quotes, without your name or the rest of your entry."
      choices={API_ENUMS.ReflectionReportReason}
      labels={REASON_LABELS}
      layout="rows"
      submitLabel="Send report"
      onSubmit={reportReflection}
    >
      <ListGroup>
        <SwitchRow label="Remove it from my entry" isOn={shouldRemove} onChange={setShouldRemove} />
      </ListGroup>
    </ChoiceSheet>
  );
}
