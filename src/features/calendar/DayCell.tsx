import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { Row } from '@/components/Flex';
import { IconBadge } from '@/components/IconBadge';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { findMood } from '@/features/checkIn/moods';
import { applyOpacity, createThemedStyles, radii, TINT_OPACITY } from '@/theme';
import { formatDate, type LocalDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { type CalendarRecord, computeMeanMood } from './calendarDays';

const FACE_SIZE_PT = 32;
const BADGE_SIZE_PT = 26;

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  records: readonly CalendarRecord[];
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A day's mood as a colored heart with a face, so that color is not the only cue. */
export function DayCell({ date, today, records, isSelected, onSelect }: DayCellProps): ReactNode {
  const styles = useStyles();
  const meanMood = computeMeanMood(records);
  const mood = findMood(meanMood);
  const entryCount = records.filter(({ type }) => type === 'entry').length;
  const labelParts = [
    formatDate(date, 'EEEE d MMMM'),
    mood?.label,
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
  ];

  function renderMarker(): ReactNode {
    if (mood) return <mood.Face width={FACE_SIZE_PT} height={FACE_SIZE_PT} aria-hidden />;
    if (entryCount > 0) return <IconBadge icon="feather" size={BADGE_SIZE_PT} />;
    return <View style={styles.emptyMarker} />;
  }

  function selectDate(): void {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <PressableScale
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      // After a flight to the west, a record can be dated later than today.
      disabled={date > today && records.length === 0}
      onPress={selectDate}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View style={styles.marker}>{renderMarker()}</View>
      <Row>
        <ThemedText
          variant="caption"
          color={date === today || isSelected ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.6}
        >
          {formatDate(date, 'd')}
        </ThemedText>
        {entryCount > 0 && <View style={styles.entryDot} />}
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedCell: {
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
  },
  marker: { height: FACE_SIZE_PT, justifyContent: 'center' },
  emptyMarker: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.border },
  entryDot: {
    position: 'absolute',
    right: -7,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
