import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCellCount, PeriodCell} from '@/components/calendar/PeriodCell';
import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING, type TextVariant} from '@/constants/theme';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';

const TITLE_VARIANTS = {
  compact: 'control',
  small: 'bodyStrong',
  medium: 'heading',
  large: 'title',
} satisfies Record<string, TextVariant>;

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
  const {colors} = useTheme();
  const locale = useLocale();
  const textProps = {
    color: hasCover(cell) ? 'textOnMedia' : 'textSecondary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.6,
  } as const;

  return (
    <PeriodCell cell={cell} label={label} onOpen={onOpen} style={styles.card}>
      {hasCover(cell) && (
        <View
          style={[
            styles.vignette,
            {boxShadow: `0 0 36px 66px ${colors.mediaOverlay}`},
          ]}
        />
      )}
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
  // Only its shadow is inside the card. It gives the text 4.5:1 over white.
  vignette: {position: 'absolute', left: 0, right: 0, bottom: -1, height: 1},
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
