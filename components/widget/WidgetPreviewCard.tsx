import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {WidgetContent} from '@/components/widget/WidgetContent';
import {WidgetSizePicker} from '@/components/widget/WidgetSizePicker';
import {RADIUS, SHADOW, SPACING} from '@/constants/theme';
import {MAX_WIDGET_AGE_DAYS} from '@/domain/widget/widgetAssets';
import type {WidgetSize} from '@/domain/widget/widgetLayout';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';

function getHintText(isLimited: boolean, isEmpty: boolean): string {
  if (isLimited) {
    return 'Only the photos you chose can appear.';
  }
  return isEmpty ? 'Take one to see it here.' : 'Tap one to open it.';
}

/** The widget as it looks now, in each of its sizes. */
export function WidgetPreviewCard(): ReactNode {
  const {colors} = useTheme();
  const {libraryStore, widgetStore} = useStores();
  const {widgetAssets, refreshWidget} = useStore(widgetStore);
  const loadStatus = useStore(libraryStore, state => state.loadStatus);
  const {permissionStatus} = usePhotoAccess();
  const [size, setSize] = useState<WidgetSize>('medium');

  // Assets may have expired since the last refresh.
  useEffect(refreshWidget, [refreshWidget]);

  if (loadStatus === 'error') {
    return <LoadErrorState />;
  }

  return (
    <View style={[styles.card, {backgroundColor: colors.sheetBackground}]}>
      <View style={styles.column}>
        <WidgetSizePicker size={size} onChange={setSize} />
        <View
          style={[
            styles.widget,
            styles[size],
            {backgroundColor: colors.cardBackground},
          ]}
        >
          <WidgetContent assets={widgetAssets} size={size} />
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {`Your newest photos from the last ${MAX_WIDGET_AGE_DAYS} days.\n`}
          {getHintText(
            permissionStatus === 'limited',
            widgetAssets?.length === 0,
          )}
        </AppText>
      </View>
    </View>
  );
}

/** WidgetKit's dimensions on an iPhone that is 390 points wide. */
const FULL_WIDTH = 338;
const SMALL_SIDE_LENGTH = 158;
const LARGE_HEIGHT = 354;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.card,
  },
  column: {width: '100%', maxWidth: FULL_WIDTH, gap: SPACING.md},
  widget: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  small: {width: SMALL_SIDE_LENGTH, aspectRatio: 1},
  medium: {width: '100%', aspectRatio: FULL_WIDTH / SMALL_SIDE_LENGTH},
  large: {width: '100%', aspectRatio: FULL_WIDTH / LARGE_HEIGHT},
});
