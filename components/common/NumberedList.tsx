import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {RADIUS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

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

  return (
    <ListGroup title={title} footnote={footnote}>
      {steps.map((step, stepIndex) => (
        <ListRow
          key={step.label}
          {...step}
          leading={
            <View
              style={[styles.number, {backgroundColor: colors.sheetBackground}]}
            >
              <AppText
                variant="control"
                color="accent"
                maxFontSizeMultiplier={1.3}
              >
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
    width: 28,
    height: 28,
    borderRadius: RADIUS.round,
  },
});
