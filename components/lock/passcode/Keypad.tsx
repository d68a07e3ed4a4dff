import {compact} from 'es-toolkit/array';
import type {LucideIcon} from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {FONT_FAMILY, RADIUS} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {useFontScale} from '@/hooks/useFontScale';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const MIN_KEY_SIZE = 52;
const MAX_KEY_SIZE = 72;
/** The key size, as a share of the window's height, at which the sheet fits. */
const KEY_SIZE_RATIO = 0.088;
/** The font size, as a share of the key size, at which 200% text still fits. */
const DIGIT_SIZE_RATIO = 0.39;

/** A key shows its `icon` if it has one, and otherwise its `label`. */
export type KeypadKey = {label: string; icon?: LucideIcon; onPress: () => void};

type KeypadProps = {
  /** The key left of 0. */
  accessoryKey?: KeypadKey;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

export function Keypad({
  accessoryKey,
  isDisabled,
  onDigit,
  onDelete,
}: KeypadProps): ReactNode {
  const {haptics} = useServices();
  const {colors} = useTheme();
  const {height} = useWindowLayout();
  const fontScale = useFontScale();
  const keySize = clampNumber(
    Math.round(height * KEY_SIZE_RATIO),
    MIN_KEY_SIZE,
    MAX_KEY_SIZE,
  );
  const digitSize = Math.round(keySize * DIGIT_SIZE_RATIO);
  const digitStyle = {fontFamily: FONT_FAMILY.medium, fontSize: digitSize};

  function createDigitKey(digit: string): KeypadKey {
    return {label: digit, onPress: () => onDigit(digit)};
  }

  function pressKey(key: KeypadKey): void {
    haptics.playHaptic('selection');
    key.onPress();
  }

  const deleteKey = {label: 'Backspace', icon: Delete, onPress: onDelete};
  const keyRows: KeypadKey[][] = [
    ['1', '2', '3'].map(createDigitKey),
    ['4', '5', '6'].map(createDigitKey),
    ['7', '8', '9'].map(createDigitKey),
    compact([accessoryKey, createDigitKey('0'), deleteKey]),
  ];

  return (
    <View style={[styles.keypad, {gap: keySize / 6}]}>
      {keyRows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, {gap: keySize / 3}]}>
          {keys.map(key => (
            <AppPressable
              key={key.label}
              aria-label={key.label}
              disabled={isDisabled}
              onPress={() => pressKey(key)}
              style={[
                styles.key,
                {width: keySize, height: keySize},
                !key.icon && {backgroundColor: colors.segmentThumb},
              ]}
            >
              {key.icon ? (
                <Icon
                  icon={key.icon}
                  size={digitSize * fontScale}
                  strokeWidth={1.75}
                />
              ) : (
                <AppText variant="title" style={digitStyle}>
                  {key.label}
                </AppText>
              )}
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {alignSelf: 'center'},
  row: {flexDirection: 'row', justifyContent: 'flex-end'},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
