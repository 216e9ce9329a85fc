import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { ExportProgressView } from '@/features/export/ExportProgressView';
import { ExportSummary } from '@/features/export/ExportSummary';
import { useExport } from '@/features/export/useExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';

const EXPORT_CONTENTS: FeatureListItem[] = [
  {
    icon: 'book-open',
    title: 'A journal you can read',
    description: 'It opens in any browser, drafts included.',
  },
  { icon: 'image', title: 'Every photo and voice note', description: 'As ordinary files.' },
  {
    icon: 'database',
    title: 'All we hold about you',
    description: 'In a data file that other apps can read.',
  },
];

export function ExportScreen(): ReactNode {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { startExport, progress, result, error } = useExport();
  const share = useAsyncAction((fileName: string) => sharing.shareArchive(fileName));
  const header = <ScreenHeader title="Export" />;

  if (progress) {
    return (
      <Screen
        header={header}
        footer={<Button variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />}
      >
        <ExportProgressView {...progress} />
      </Screen>
    );
  }

  if (result) {
    const hasShareFailed = share.error !== null;
    return (
      <Screen
        header={header}
        footer={
          <>
            {hasShareFailed && (
              <Banner tone="danger" message="We couldn’t share the file. Please try again." />
            )}
            <Button icon="share" label="Save or share" onPress={() => share.run(result.fileName)} />
            {(hasShareFailed || result.data.omissions.length > 0) && (
              <Button variant="text" label="Export again" onPress={startExport} />
            )}
          </>
        }
      >
        <ExportSummary {...result} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isOnline && (
            <Banner
              icon="cloud-off"
              message="You’re offline. The copy will have only what is on this phone."
            />
          )}
          <ErrorBanner error={error} />
          <Button icon="download" label="Make my copy" onPress={startExport} />
        </>
      }
    >
      <Hero title="Take it all with you." message="One ZIP file, yours to keep." />
      <FeatureList items={EXPORT_CONTENTS} />
    </Screen>
  );
}
