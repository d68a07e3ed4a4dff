import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type ListGroupProps = {title?: string; footnote?: string; children: ReactNode};

/** A card whose children are rows with a separator between them. */
export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.text}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, {backgroundColor: colors.cardBackground}]}>
        <View style={styles.rows}>
          {Children.map(
            children,
            row =>
              row && (
                <View style={[styles.row, {borderTopColor: colors.separator}]}>
                  {row}
                </View>
              ),
          )}
        </View>
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  text: {paddingHorizontal: 2},
  card: {borderRadius: RADIUS.card, overflow: 'hidden'},
  // The card clips the separator above the first row.
  rows: {marginTop: -1},
  row: {borderTopWidth: 1},
});
