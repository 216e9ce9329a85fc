import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, useListPadding } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ThemedText } from '@/components/ThemedText';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { BuriedItemRow } from '@/features/tombstone/BuriedItemRow';
import type { BuriedItemRecord } from '@/features/tombstone/buriedItems';
import { StageGuide } from '@/features/tombstone/StageGuide';
import { StoneOverview } from '@/features/tombstone/StoneOverview';
import { useBuriedItems } from '@/features/tombstone/useBuriedItems';
import { useToday } from '@/hooks/useClock';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

/** `burialItemId` names a stored item whose burial animation is due. */
type TombstoneScreenProps = StaticScreenProps<{ burialItemId?: string } | undefined>;

export function TombstoneScreen({ route }: TombstoneScreenProps): ReactNode {
  const burialItemId = route.params?.burialItemId;
  const navigation = useNavigation();
  const items = useBuriedItems();
  const today = useToday();
  const isRestoring = useIsRestoring();
  const isRestorePending = useIsRestorePending();
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<BuriedItemRecord>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (burialItemId) listRef.current?.scrollToTop({ animated: false });
  }, [burialItemId]);

  function endBurial(): void {
    navigation.dispatch(CommonActions.setParams({ burialItemId: undefined }));
  }

  if (isRestoring || (isRestorePending && items.length === 0)) {
    return (
      <Screen header={<ScreenHeader title="Your stone" leading="none" />}>
        {isRestoring ? (
          <Skeleton accessibilityLabel="Opening your stone" />
        ) : (
          <RestorePendingCard />
        )}
      </Screen>
    );
  }

  return (
    <Screen layout="list">
      <FlashList
        ref={listRef}
        testID="buried-items"
        data={items}
        keyExtractor={({ data }) => data.id}
        renderItem={({ item, index }) => (
          <BuriedItemRow item={item} index={index} itemCount={items.length} today={today} />
        )}
        ListHeaderComponent={
          <>
            <StoneOverview
              items={items}
              burialItem={items.find(({ data }) => data.id === burialItemId)}
              onBurialEnd={endBurial}
            />
            {items.length > 0 && (
              <ThemedText role="heading" variant="eyebrow" style={styles.section}>
                Laid to rest · {formatNumber(items.length)}
              </ThemedText>
            )}
          </>
        }
        ListEmptyComponent={
          <ThemedText variant="quote" color="textSecondary" align="center" style={styles.section}>
            When you’re ready to put down a memory, a photo or a few words, they can rest here.
          </ThemedText>
        }
        ListFooterComponent={<StageGuide />}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
