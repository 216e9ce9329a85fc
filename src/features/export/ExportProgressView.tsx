import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { ProgressState } from '@/components/ProgressState';
import { formatCount, formatNumber } from '@/utils/text';

import type { ExportProgress } from './writeExport';

export function ExportProgressView({ writtenFileCount, fileCount }: ExportProgress): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isPreparing = fileCount === 0;
  return (
    <ProgressState
      title="Gathering your words."
      message="Keep Mossrose open until it’s done."
      progress={isPreparing ? 0 : writtenFileCount / fileCount}
      caption={
        isPreparing
          ? 'Getting started'
          : `${formatNumber(writtenFileCount)} of ${formatCount(fileCount, 'file')}`
      }
    />
  );
}
