import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {SheetHandle} from '@/components/common/SheetHandle';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';

type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  hasHandle?: boolean;
  /** The button at the trailing edge. Without one the text is centered. */
  children?: ReactNode;
};

export function SheetHeader({
  title,
  subtitle,
  hasHandle = true,
  children,
}: SheetHeaderProps): ReactNode {
  return (
    <View
      collapsable={false}
      style={[styles.header, !hasHandle && styles.headerWithoutHandle]}
    >
      {hasHandle && <SheetHandle />}
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            isCentered={!children}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered={!children}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md},
  headerWithoutHandle: {paddingTop: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  titles: {flex: 1, gap: 2},
});
