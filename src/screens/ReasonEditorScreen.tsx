import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { playLightHaptic } from '@/animations/haptics';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Flex';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useConfirm } from '@/contexts/DialogContext';
import { type PlanUpdater, removeReason, upsertReason } from '@/features/noContact/plan';
import { useNoContactPlan } from '@/features/noContact/useNoContactPlan';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS } from '@/services/api';
import { sizes } from '@/theme';
import { cleanText } from '@/utils/text';

export function ReasonEditorScreen({ route }: StaticScreenProps<{ reason?: string }>): ReactNode {
  const { reason = '' } = route.params;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const checkRisk = useRiskCheck();
  const { updatePlan } = useNoContactPlan();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { text: reason } });
  const isSavedRef = useRef(false);
  useDiscardConfirmation(() => !isSavedRef.current && cleanText(getValues('text')) !== reason);

  async function saveAndClose(getChanges: PlanUpdater): Promise<void> {
    await updatePlan(getChanges);
    isSavedRef.current = true;
    playLightHaptic();
    navigation.goBack();
  }

  async function saveReason({ text }: { text: string }): Promise<void> {
    await saveAndClose((plan) => upsertReason(plan, text, reason));
    checkRisk({ text, savedMessage: 'Your reason is saved' });
  }

  const save = useAsyncAction(() => handleSubmit(saveReason)());

  const removal = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove this reason?',
      message: 'The rest of your list stays as it is.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await saveAndClose((plan) => removeReason(plan, reason));
  });

  return (
    <Sheet
      title={reason ? 'Change this reason' : 'A reason to wait'}
      footer={
        <Row gap="xs">
          {reason !== '' && (
            <IconButton
              icon="trash-2"
              color="danger"
              size={sizes.button}
              accessibilityLabel="Remove reason"
              onPress={removal.run}
            />
          )}
          <Button label="Save reason" onPress={save.run} style={{ flex: 1 }} />
        </Row>
      }
    >
      <ErrorBanner error={save.error ?? removal.error} />
      <FormTextField
        control={control}
        name="text"
        label="Your reason"
        placeholder="I sleep better when I’m not waiting for a reply."
        requiredMessage="Write a few words first."
        characterLimit={API_LIMITS.NoContactPlanWrite.reasons.items.maxLength}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
