import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow, SwitchRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import { useToast } from '@/contexts/ToastContext';
import { useApi } from '@/features/account/SessionContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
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
  const navigation = useNavigation();
  const api = useApi();
  const { records } = useUserData();
  const showToast = useToast();
  const [reason, setReason] = useState<ReflectionReportReason | null>(null);
  const [shouldRemove, setShouldRemove] = useState(false);

  const report = useAsyncAction(async () => {
    await api.put(`/reflections/${reflectionId}/report`, { reason });
    if (shouldRemove) await records.deleteRecord(reflectionId);
    // The sheet may have been dismissed during the request.
    if (navigation.isFocused()) navigation.goBack();
    showToast('Thank you for telling us.');
  });

  return (
    <Sheet
      title="What felt wrong?"
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button
            label="Send report"
            isDisabled={reason === null}
            isLoading={report.isRunning}
            onPress={report.run}
          />
        </>
      }
    >
      <ThemedText variant="small" color="textSecondary" align="center">
        Our team will see this reflection and the words it quotes, without your name or the rest of
        your entry.
      </ThemedText>
      <ListGroup>
        {API_ENUMS.ReflectionReportReason.map((option) => (
          <RadioRow
            key={option}
            label={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow label="Remove it from my entry" isOn={shouldRemove} onChange={setShouldRemove} />
      </ListGroup>
    </Sheet>
  );
}
