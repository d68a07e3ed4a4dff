import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import type {EditControlProps} from '@/components/editor/editControlProps';
import {RADIUS, SPACING} from '@/constants/theme';
import {type EditAction, isCropChangedBy} from '@/domain/editor/imageEdit';
import type {Point} from '@/domain/geometry';
import {useTheme} from '@/hooks/useTheme';

type CropStep = {label: string; icon: LucideIcon; action: EditAction};

const X_AXIS = {x: 1, y: 0};
const Y_AXIS = {x: 0, y: 1};

function createResizeStep(
  label: string,
  axis: Point,
  stepCount: number,
): CropStep {
  return {
    label,
    icon: stepCount < 0 ? Minus : Plus,
    action: {type: 'resizeCrop', axis, stepCount},
  };
}

function createMoveStep(
  label: string,
  icon: LucideIcon,
  direction: Point,
): CropStep {
  return {label, icon, action: {type: 'moveCrop', direction}};
}

const STEPS_BY_TITLE = {
  Width: [
    createResizeStep('Make crop narrower', X_AXIS, -1),
    createResizeStep('Make crop wider', X_AXIS, 1),
  ],
  Height: [
    createResizeStep('Make crop shorter', Y_AXIS, -1),
    createResizeStep('Make crop taller', Y_AXIS, 1),
  ],
  Position: [
    createMoveStep('Move crop left', ArrowLeft, {x: -1, y: 0}),
    createMoveStep('Move crop up', ArrowUp, {x: 0, y: -1}),
    createMoveStep('Move crop down', ArrowDown, {x: 0, y: 1}),
    createMoveStep('Move crop right', ArrowRight, {x: 1, y: 0}),
  ],
};

/** Resizes and moves the crop without a gesture. */
export function CropStepButtons({
  edit,
  isDisabled,
  onAction,
}: EditControlProps): ReactNode {
  const {colors} = useTheme();
  const groupColorStyle = {backgroundColor: colors.emptyCellBackground};

  return (
    <View style={styles.groups}>
      {Object.entries(STEPS_BY_TITLE).map(([title, steps]) => (
        <View key={title}>
          <AppText variant="overline" color="textSecondary" isCentered>
            {title}
          </AppText>
          <View style={[styles.buttons, groupColorStyle]}>
            {steps.map(({label, icon, action}) => (
              <IconButton
                key={label}
                label={label}
                icon={icon}
                variant="overlay"
                isDisabled={isDisabled || !isCropChangedBy(edit, action)}
                onPress={() => onAction(action)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  buttons: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: RADIUS.round,
  },
});
