import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CHEVRON_LAYOUT_WIDTH,
  ChevronButton,
} from '@/components/common/ChevronButton';
import {ScreenTitle} from '@/components/common/ScreenTitle';
import {MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLayoutSize} from '@/hooks/useLayoutSize';

/** The row keeps this height when a long title shrinks. */
const TITLE_LINE_HEIGHT = 34;

type ChevronAction = {label: string; onPress: () => void; isDisabled?: boolean};

type ScreenHeaderProps = {
  title: string;
  leftChevron?: ChevronAction;
  rightChevron?: ChevronAction;
  /** The buttons at the trailing edge. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  leftChevron,
  rightChevron,
  children,
}: ScreenHeaderProps): ReactNode {
  const {size, onLayout} = useLayoutSize();
  const chevronCount = [leftChevron, rightChevron].filter(Boolean).length;
  // Large text leaves a title with a chevron no room beside the buttons.
  const isStacked = useHasLargeText() && chevronCount > 0;
  const minHeight = Math.max(
    MIN_TOUCH_TARGET,
    TITLE_LINE_HEIGHT * useFontScale(),
  );
  const titleWidth =
    (size?.width ?? Infinity) - chevronCount * CHEVRON_LAYOUT_WIDTH;

  return (
    <View
      style={[
        styles.header,
        leftChevron && styles.headerWithChevron,
        isStacked && styles.stackedHeader,
      ]}
    >
      <View
        onLayout={onLayout}
        style={[
          styles.titleRow,
          {minHeight},
          isStacked && styles.stackedTitleRow,
        ]}
      >
        {leftChevron && <ChevronButton direction="left" {...leftChevron} />}
        <ScreenTitle title={title} availableWidth={titleWidth} />
        {rightChevron && <ChevronButton direction="right" {...rightChevron} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN,
  },
  headerWithChevron: {
    paddingLeft: (MIN_TOUCH_TARGET - CHEVRON_LAYOUT_WIDTH) / 2,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  stackedHeader: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0},
  stackedTitleRow: {minWidth: '100%'},
});
