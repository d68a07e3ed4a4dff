import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CHEVRON_LAYOUT_WIDTH,
  ChevronButton,
} from '@/components/common/ChevronButton';
import {ScreenTitle} from '@/components/common/ScreenTitle';
import {MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useLayoutSize} from '@/hooks/useLayoutSize';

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
  const titleWidth =
    (size?.width ?? Infinity) - chevronCount * CHEVRON_LAYOUT_WIDTH;

  return (
    <View style={[styles.header, leftChevron && styles.headerWithChevron]}>
      <View onLayout={onLayout} style={styles.titleRow}>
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
    minHeight: MIN_TOUCH_TARGET,
  },
});
