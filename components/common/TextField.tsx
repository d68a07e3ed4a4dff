import {type ReactNode, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useTheme} from '@/hooks/useTheme';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  errorMessage?: string | null;
};

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.cardBackground;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.textPrimary,
            backgroundColor: colors.cardBackground,
            borderColor: errorMessage ? colors.destructive : validBorderColor,
          },
          style,
        ]}
      />
      {errorMessage ? (
        <AppText
          role="alert"
          variant="caption"
          color="destructive"
          style={styles.text}
        >
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  text: {paddingHorizontal: 2},
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
});
