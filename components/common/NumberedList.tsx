import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {RADIUS, TYPOGRAPHY} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useTheme} from '@/hooks/useTheme';

const NUMBER_PADDING = 14;

type NumberedListProps = {
  title?: string;
  footnote?: string;
  steps: readonly {label: string; description?: string}[];
};

export function NumberedList({
  title,
  footnote,
  steps,
}: NumberedListProps): ReactNode {
  const {colors} = useTheme();
  const diameter =
    NUMBER_PADDING + TYPOGRAPHY.control.fontSize * useFontScale();

  return (
    <ListGroup title={title} footnote={footnote}>
      {steps.map((step, stepIndex) => (
        <ListRow
          key={step.label}
          {...step}
          leading={
            <View
              style={[
                styles.number,
                {
                  width: diameter,
                  height: diameter,
                  backgroundColor: colors.sheetBackground,
                },
              ]}
            >
              <AppText variant="control" color="accent">
                {stepIndex + 1}
              </AppText>
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
