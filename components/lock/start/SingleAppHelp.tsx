import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {Notice} from '@/components/common/Notice';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {RADIUS} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';

export function SingleAppHelp(): ReactNode {
  const {deviceInfo} = useServices();
  const {colors} = useTheme();
  const guide = SINGLE_APP_GUIDES[deviceInfo.platform];

  return (
    <>
      <Notice
        icon={ShieldCheck}
        title="Keep visitors inside Vitrine"
        message={`No app can block the Home gesture or the app switcher. ${guide.title} can.`}
      />
      <ListGroup footnote={guide.exitInstruction}>
        {guide.steps.map((step, index) => (
          <ListRow
            key={step.label}
            {...step}
            leading={
              <View style={[styles.number, {backgroundColor: colors.accent}]}>
                <AppText
                  variant="control"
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
    </>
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
