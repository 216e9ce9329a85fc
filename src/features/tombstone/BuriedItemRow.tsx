import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Column } from '@/components/Flex';
import { PressableScale } from '@/components/PressableScale';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { SyncMarker } from '@/features/journal/SyncMarker';
import { useIsNarrowWindow, useIsSingleColumn } from '@/hooks/useWindowLayout';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatRelativeDate, type LocalDate } from '@/utils/dates';
import { collapseWhitespace } from '@/utils/text';

import type { BuriedItemRecord } from './buriedItems';
import { getRose } from './scene/roses';

interface BuriedItemRowProps {
  item: BuriedItemRecord;
  index: number;
  itemCount: number;
  today: LocalDate;
}

function formatDetails({ data }: BuriedItemRecord, today: LocalDate): string {
  const date = formatRelativeDate(data.localDate, today);
  if (data.entryId) return `${date} · entry`;
  return data.photoMediaId ? `${date} · photo` : date;
}

/** A virtualized list has no common parent for its rows, so each draws its slice of one card. */
export function BuriedItemRow({ item, index, itemCount, today }: BuriedItemRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isSingleColumn = useIsSingleColumn() || isNarrow;
  const isLast = index === itemCount - 1;
  const details = (
    <ThemedText variant="caption" color="textTertiary" style={!isSingleColumn && styles.details}>
      {formatDetails(item, today)}
    </ThemedText>
  );

  return (
    <View style={[styles.slice, index === 0 && styles.firstSlice, isLast && styles.lastSlice]}>
      <PressableScale
        testID="buried-item"
        pressedScale={0.98}
        onPress={() => navigation.navigate('BuriedItem', { itemId: item.data.id })}
        style={styles.row}
      >
        <RoseArt size={28} variant={getRose(itemCount - 1 - index).variant} />
        <Column fill>
          <ThemedText variant="quote" numberOfLines={2} style={styles.label}>
            {collapseWhitespace(item.data.label)}
          </ThemedText>
          {isSingleColumn && details}
          <SyncMarker syncState={item.syncState} />
        </Column>
        {!isSingleColumn && details}
      </PressableScale>
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slice: {
    // Equals the first slice's top border, so a row keeps its height when its index changes.
    paddingTop: 1,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  // Italic glyphs overhang their line box, which `numberOfLines` clips.
  label: { marginHorizontal: -spacing.xxs, paddingHorizontal: spacing.xxs },
  details: { maxWidth: '34%', textAlign: 'right' },
}));
