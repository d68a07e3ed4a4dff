import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/common/Button';
import {OverlayHost} from '@/components/common/OverlayHost';
import {Toast} from '@/components/common/Toast';
import {GateCollage} from '@/components/permission/GateCollage';
import {GateIntroduction} from '@/components/permission/GateIntroduction';
import {SPACING} from '@/constants/theme';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const COLUMN_WIDTH = 420;

/** The introduction scrolls if it has to; the button stays in view. */
function GateContent(): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width, height, isNarrow, isWide} = useWindowLayout();
  const {requestAccess} = usePhotoAccess();
  const hasTwoPanes = isWide && width > height;
  const columnStyle = [styles.column, isNarrow && styles.narrowColumn];
  const sidePaneStyle = [
    styles.sidePane,
    {
      paddingTop: insets.top,
      marginHorizontal: Math.max(insets.right, SPACING.xl),
    },
  ];

  return (
    <View style={[styles.screen, {backgroundColor: colors.screenBackground}]}>
      {hasTwoPanes && <GateCollage hasBottomFade={false} />}
      <View style={hasTwoPanes ? sidePaneStyle : styles.singlePane}>
        <ScrollView
          bounces={false}
          style={hasTwoPanes && styles.sideScrollView}
          contentContainerStyle={styles.content}
        >
          {!hasTwoPanes && <GateCollage hasBottomFade />}
          <GateIntroduction style={[columnStyle, styles.introduction]} />
        </ScrollView>
        <View
          style={[columnStyle, styles.footer, {marginBottom: insets.bottom}]}
        >
          <Button
            label="Allow access to photos"
            size="large"
            onPress={requestAccess}
          />
        </View>
      </View>
    </View>
  );
}

export function PermissionGate(): ReactNode {
  return (
    <OverlayHost toast={<Toast />}>
      <GateContent />
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row'},
  singlePane: {flex: 1},
  sidePane: {justifyContent: 'center', width: COLUMN_WIDTH},
  sideScrollView: {flexGrow: 0},
  content: {flexGrow: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACING.xl,
  },
  narrowColumn: {paddingHorizontal: SPACING.md},
  introduction: {paddingVertical: SPACING.sm},
  footer: {paddingVertical: SPACING.lg},
});
