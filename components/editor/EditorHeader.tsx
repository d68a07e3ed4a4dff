import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {SPACING} from '@/constants/theme';
import {useGoBack} from '@/hooks/useGoBack';
import {useIsWiderThanWindow} from '@/hooks/useIsWiderThanWindow';

type EditorHeaderProps = {
  isCancelDisabled?: boolean;
  /** The button at the trailing edge. */
  children?: ReactNode;
};

/** Of both buttons and the title, at a font scale of 1. */
const MIN_WIDTH_WITH_TITLE = 260;

export function EditorHeader({
  isCancelDisabled,
  children,
}: EditorHeaderProps): ReactNode {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const hasRoomForTitle = !useIsWiderThanWindow(MIN_WIDTH_WITH_TITLE);

  return (
    <View
      style={[
        styles.header,
        !hasRoomForTitle && styles.headerWithoutTitle,
        {
          marginTop: insets.top,
          marginLeft: insets.left,
          marginRight: insets.right,
        },
      ]}
    >
      <View style={styles.leading}>
        <Button
          label="Cancel"
          variant="overlay"
          size="small"
          isDisabled={isCancelDisabled}
          onPress={goBack}
        />
      </View>
      {hasRoomForTitle && (
        <AppText
          role="heading"
          variant="bodyStrong"
          isCentered
          style={styles.title}
        >
          Edit
        </AppText>
      )}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  headerWithoutTitle: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  title: {flex: 1},
  // Equal sides center the title until large text widens a button.
  leading: {minWidth: '37%', alignItems: 'flex-start'},
  trailing: {minWidth: '37%', alignItems: 'flex-end'},
});
