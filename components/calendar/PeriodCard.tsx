import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PeriodCell} from '@/components/calendar/PeriodCell';
import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING, type TextVariant, TYPOGRAPHY} from '@/constants/theme';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import type {PeriodCardSize} from '@/domain/calendar/cardLayout';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatCellCount} from '@/utils/calendarLabels';

const TITLE_VARIANTS: Record<PeriodCardSize, TextVariant> = {
  compact: 'control',
  small: 'bodyStrong',
  medium: 'heading',
  large: 'title',
};
/** The title and the caption, at a font scale of 1. */
const TEXT_HEIGHT = 42;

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
  const fontScale = useFontScale();
  const color = hasCover(cell) ? 'textOnMedia' : 'textSecondary';
  const vignetteSpread = TEXT_HEIGHT * fontScale + SPACING.xl;
  // Keeps the title in position until the count is known.
  const captionHeight = TYPOGRAPHY.captionStrong.lineHeight * fontScale;

  return (
    <PeriodCell cell={cell} label={label} onOpen={onOpen} style={styles.card}>
      {hasCover(cell) && (
        <View
          style={[
            styles.vignette,
            {boxShadow: `0 0 36px ${vignetteSpread}px ${colors.mediaOverlay}`},
          ]}
        />
      )}
      <View style={styles[size]}>
        <AppText
          variant={TITLE_VARIANTS[size]}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        <AppText
          variant="captionStrong"
          color={color}
          style={{minHeight: captionHeight}}
        >
          {caption ?? formatCellCount(cell.assetCount, locale)}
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
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
