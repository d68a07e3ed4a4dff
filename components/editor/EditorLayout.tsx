import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/common/Button';
import {CropControls} from '@/components/editor/CropControls';
import {EditorHeader} from '@/components/editor/EditorHeader';
import {
  type EditorActivity,
  EditorProgress,
} from '@/components/editor/EditorProgress';
import {EditorToolbar} from '@/components/editor/EditorToolbar';
import {SPACING} from '@/constants/theme';
import {
  type EditAction,
  hasChanges,
  type ImageEdit,
} from '@/domain/editor/imageEdit';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type EditorLayoutProps = {
  edit: ImageEdit;
  /** Disables the controls and shows a spinner over the canvas. */
  activity: EditorActivity | null;
  notice?: ReactNode;
  onAction: (action: EditAction) => void;
  onSave: () => void;
  /** The canvas, which takes the space that the controls leave. */
  children: ReactNode;
};

/** Holds the aspect chips on one line. */
const SIDE_COLUMN_WIDTH = 328;

export function EditorLayout({
  edit,
  activity,
  notice,
  onAction,
  onSave,
  children,
}: EditorLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const {isShort, isWide} = useWindowLayout();
  const hasSideColumn = isShort && isWide;
  const controlProps = {edit, isDisabled: activity !== null, onAction};

  return (
    <>
      <EditorHeader isCancelDisabled={activity === 'saving'}>
        <Button
          label="Save copy"
          size="small"
          isDisabled={controlProps.isDisabled || !hasChanges(edit)}
          onPress={onSave}
        />
      </EditorHeader>
      <View
        style={[
          styles.flexible,
          {paddingLeft: insets.left, paddingRight: insets.right},
          hasSideColumn && styles.row,
        ]}
      >
        <View style={styles.flexible}>
          {children}
          {activity && <EditorProgress activity={activity} />}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={hasSideColumn ? styles.sideColumn : styles.bottomRow}
          contentContainerStyle={styles.controls}
        >
          {notice}
          <CropControls {...controlProps} />
        </ScrollView>
      </View>
      <EditorToolbar {...controlProps} />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  sideColumn: {flexGrow: 0, width: SIDE_COLUMN_WIDTH},
  bottomRow: {flexGrow: 0, maxHeight: '55%'},
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
