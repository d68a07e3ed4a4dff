import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {RADIUS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

const STEP_LABELS = [
  'Touch and hold the Home Screen',
  'Tap Edit or +, then Add Widget',
  'Search for Vitrine and pick a size',
];

export function WidgetInstructions(): ReactNode {
  const {colors} = useTheme();

  return (
    <>
      <ListGroup title="Add the widget">
        {STEP_LABELS.map((label, index) => (
          <ListRow
            key={label}
            label={label}
            leading={
              <View
                style={[styles.stepBadge, {backgroundColor: colors.accent}]}
              >
                <AppText
                  variant="labelStrong"
                  color="buttonLabel"
                  maxFontSizeMultiplier={1.3}
                >
                  {index + 1}
                </AppText>
              </View>
            }
          />
        ))}
      </ListGroup>
      <ListGroup title="Good to know">
        <ListRow
          icon={RefreshCw}
          label="Open Vitrine to update it"
          description="Photos you add or delete in other apps may not change here until you do."
        />
        <ListRow
          icon={Eye}
          label="Anyone can see it"
          description="A visitor who leaves Kiosk or Exhibition sees your Home Screen. Guided Access keeps them in Vitrine."
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  stepBadge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
