import type {ReactNode, Ref} from 'react';
import {type HostInstance, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {SheetHandle} from '@/components/common/SheetHandle';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';

type SheetHeaderProps = {
  title: string;
  titleRef?: Ref<HostInstance>;
  subtitle?: string;
  hasHandle?: boolean;
  /** The button at the trailing edge. Without one the text is centered. */
  children?: ReactNode;
};

export function SheetHeader({
  title,
  titleRef,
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
            ref={titleRef}
            role="heading"
            variant="heading"
            isCentered={!children}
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
