import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {IconBadge} from '@/components/common/IconBadge';
import {OverlayHost} from '@/components/common/OverlayHost';
import {Toast} from '@/components/common/Toast';
import {GateCollage} from '@/components/permission/GateCollage';
import {SPACING} from '@/constants/theme';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const FEATURES = [
  {
    icon: CalendarDays,
    title: 'Look back by date',
    description: 'Every day, month and year at a glance',
  },
  {
    icon: MapIcon,
    title: 'See where you have been',
    description: 'Photos appear where you took them',
  },
  {
    icon: ShieldCheck,
    title: 'Private by design',
    description: 'No account. Your photos are never uploaded',
  },
];

function GateContent(): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width, height, isNarrow, isWide} = useWindowLayout();
  const {requestAccess} = usePhotoAccess();
  const hasTwoPanes = isWide && width > height;

  return (
    <View style={[styles.screen, {backgroundColor: colors.screenBackground}]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          hasTwoPanes && styles.twoPaneContent,
        ]}
      >
        <GateCollage hasBottomFade={!hasTwoPanes} style={styles.collage} />
        <View
          style={[
            styles.introduction,
            {marginBottom: insets.bottom},
            isNarrow && styles.narrowIntroduction,
            hasTwoPanes && {
              marginHorizontal: Math.max(insets.right, SPACING.xl),
            },
          ]}
        >
          <View>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.3}
              style={styles.appName}
            >
              Vitrine
            </AppText>
            <AppText color="textSecondary" style={styles.tagline}>
              Your photos, by day and by place.
            </AppText>
          </View>
          {FEATURES.map(({icon, title, description}) => (
            <View key={title} style={styles.feature}>
              <IconBadge icon={icon} diameter={40} />
              <View style={styles.featureTexts}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              </View>
            </View>
          ))}
          <Button
            label="Allow access to photos"
            size="large"
            onPress={requestAccess}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

export function PermissionGate(): ReactNode {
  return (
    <OverlayHost toast={<Toast />}>
      <GateContent />
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  twoPaneContent: {flexDirection: 'row'},
  collage: {flex: 1, minHeight: 140},
  introduction: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACING.lg,
    padding: SPACING.xl,
    paddingTop: SPACING.sm,
  },
  narrowIntroduction: {paddingHorizontal: SPACING.md},
  appName: {fontSize: 44, letterSpacing: -1.4},
  tagline: {fontSize: 17, marginBottom: SPACING.xs},
  feature: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  featureTexts: {flex: 1},
  button: {marginTop: SPACING.lg},
});
