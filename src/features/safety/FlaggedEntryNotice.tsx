import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import type { RecordData } from '@/features/sync/records';
import { useCollection } from '@/features/sync/UserDataContext';

import { detectRisk } from './detectRisk';
import { RISK_FLAGS } from './riskFlags';

export function FlaggedEntryNotice({ entry }: { entry: RecordData<'entry'> }): ReactNode {
  const navigation = useNavigation();
  const flag = useCollection(RISK_FLAGS).get(entry.id);
  if (!entry.riskFlag) return null;

  function openSupport(): void {
    // An entry that another phone flagged has no stored category here.
    const category = flag?.category ?? detectRisk(entry.text) ?? undefined;
    navigation.navigate('Support', { category });
  }

  return (
    <ActionCard
      icon="life-buoy"
      title="This one sounds heavy."
      description="Find someone to talk to."
      onPress={openSupport}
    />
  );
}
