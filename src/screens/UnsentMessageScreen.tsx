import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { playLightHaptic } from '@/animations/haptics';
import { useConfirm } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { MessageComposer } from '@/features/noContact/MessageComposer';
import { OutcomeChooser } from '@/features/noContact/OutcomeChooser';
import {
  OUTCOME_LABELS,
  type OutcomeResult,
  OutcomeSummary,
} from '@/features/noContact/OutcomeSummary';
import {
  applyMessageOutcome,
  createMessageRecordIds,
  type MessageOutcome,
} from '@/features/noContact/unsentMessage';
import { useUnsentMessage } from '@/features/noContact/useUnsentMessage';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

const DISCARD_DIALOG = {
  title: 'Discard this message?',
  message: 'These words will be gone for good.',
  confirmLabel: 'Discard message',
  cancelLabel: 'Not yet',
  isDestructive: true,
};

export function UnsentMessageScreen(): ReactNode {
  const navigation = useNavigation();
  const userData = useUserData();
  const { clock } = useServices();
  const confirm = useConfirm();
  const checkRisk = useRiskCheck();
  const message = useUnsentMessage();
  const [recordIds] = useState(createMessageRecordIds);
  const [isComposing, setIsComposing] = useState(true);
  const [result, setResult] = useState<OutcomeResult | null>(null);
  const { text, storageError } = message;
  // A burial leaves the screen before `result` renders.
  const isAppliedRef = useRef(false);
  useDiscardConfirmation(() => storageError !== null && !isAppliedRef.current);

  const choice = useAsyncAction(async (outcome: MessageOutcome) => {
    if (outcome === 'discard' && !(await confirm(DISCARD_DIALOG))) return;
    const content = { ...recordIds, text };
    const entryId = await applyMessageOutcome(userData, content, outcome, clock);
    isAppliedRef.current = true;
    playLightHaptic();
    const savedMessage = outcome === 'discard' ? undefined : OUTCOME_LABELS[outcome];
    const isFlagged = checkRisk({ text, entryId, savedMessage });
    setResult({ outcome, isFlagged });
    // The Support sheet replaces the burial animation.
    if (outcome === 'bury' && !isFlagged) {
      const params = { burialItemId: recordIds.buriedItemId };
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tombstone', params }));
    }
  });

  if (result) return <OutcomeSummary {...result} />;
  if (isComposing)
    return <MessageComposer message={message} onDone={() => setIsComposing(false)} />;
  return (
    <OutcomeChooser
      text={text}
      error={choice.error}
      onChoose={choice.run}
      onBack={() => setIsComposing(true)}
    />
  );
}
