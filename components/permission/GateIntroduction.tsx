import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconBadge} from '@/components/common/IconBadge';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';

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

export function GateIntroduction({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.introduction, style]}>
      <View>
        <AppText role="heading" variant="title" style={styles.appName}>
          Vitrine
        </AppText>
        <AppText color="textSecondary" style={styles.tagline}>
          Your photos, by day and by place.
        </AppText>
      </View>
      {FEATURES.map(({icon, title, description}) => (
        <View key={title} style={styles.feature}>
          {!hasLargeText && <IconBadge icon={icon} diameter={40} />}
          <View style={styles.featureTexts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: SPACING.lg},
  appName: {fontSize: 44, letterSpacing: -1.4},
  tagline: {fontSize: 17, marginBottom: SPACING.xs},
  feature: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  featureTexts: {flex: 1},
});
