import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { LinkRow } from '@/components/ListRow';

import { LEGAL_DOCUMENTS, type LegalPage } from './legalDocuments';

export function LegalRow({ icon, page }: { icon: IconName; page: LegalPage }): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={icon}
      label={LEGAL_DOCUMENTS[page].title}
      onPress={() => navigation.navigate('Legal', { page })}
    />
  );
}
