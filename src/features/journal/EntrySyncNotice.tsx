import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import type { LocalRecord } from '@/features/sync/records';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';

/** Explains an entry that the server refused, or that a conflict created. */
export function EntrySyncNotice({ entry }: { entry: LocalRecord<'entry'> }): ReactNode {
  const { records } = useUserData();
  const showErrorToast = useErrorToast();
  const retry = useAsyncAction(() =>
    records.updateRecord('entry', entry.data.id, () => ({})).catch(showErrorToast),
  );

  if (entry.syncState === 'rejected') {
    return (
      <Banner
        tone="danger"
        message="We couldn’t back up this entry. It is safe on this phone."
        action={{ label: 'Retry', onPress: retry.run }}
      />
    );
  }
  if (entry.conflictSource) {
    return (
      <Banner
        icon="copy"
        message="This entry was edited on two phones, so we kept both versions."
      />
    );
  }
  return null;
}
