import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCellCount, PeriodCell} from '@/components/calendar/PeriodCell';
import {AppText} from '@/components/common/AppText';
import {Scrim} from '@/components/common/Scrim';
import {RADIUS, SPACING, type TextVariant} from '@/constants/theme';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import {useLocale} from '@/hooks/useLocale';

const TITLE_VARIANTS = {
  compact: 'control',
  small: 'bodyStrong',
  medium: 'heading',
  large: 'title',
} satisfies Record<string, TextVariant>;

const SCRIM_HEIGHT = 110;

export type PeriodCardSize = keyof typeof TITLE_VARIANTS;

type PeriodCardProps = {
  cell: CalendarCell;
  size: PeriodCardSize;
  /** Names the period in full, for screen readers and the peek. */
  label: string;
  title: string;
  /** Replaces the asset count. */
  caption?: string;
  onOpen: () => void;
};

/** A `PeriodCell` with a title and a caption along its bottom edge. */
export function PeriodCard({
  cell,
  size,
  label,
  title,
  caption,
  onOpen,
}: PeriodCardProps): ReactNode {
  const locale = useLocale();
  const textProps = {
    color: hasCover(cell) ? 'textOnMedia' : 'textSecondary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.6,
  } as const;

  return (
    <PeriodCell cell={cell} label={label} onOpen={onOpen} style={styles.card}>
      {hasCover(cell) && <Scrim edge="bottom" height={SCRIM_HEIGHT} />}
      <View style={styles[size]}>
        <AppText variant={TITLE_VARIANTS[size]} {...textProps}>
          {title}
        </AppText>
        <AppText variant="captionStrong" {...textProps} style={styles.caption}>
          {caption ?? formatCellCount(cell, locale)}
        </AppText>
      </View>
    </PeriodCell>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'flex-end', borderRadius: RADIUS.card},
  compact: {paddingLeft: SPACING.sm, paddingBottom: SPACING.sm},
  small: {paddingLeft: 10, paddingBottom: SPACING.sm},
  medium: {paddingLeft: SPACING.md, paddingBottom: 10},
  large: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  // Keeps the title in position until the count is known.
  caption: {minHeight: 18},
});
