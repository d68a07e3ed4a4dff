import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button, type ButtonVariant} from '@/components/common/Button';
import {IconBadge} from '@/components/common/IconBadge';
import {SPACING} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void; variant?: ButtonVariant};
};

/** The layout of every empty and error state. It fills its parent. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const {isShort} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const messageWidth = (isShort ? 480 : 320) * useFontScale();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      {!hasLargeText && <IconBadge icon={icon} diameter={isShort ? 56 : 72} />}
      <AppText
        role="heading"
        variant="heading"
        isCentered
        style={styles.spaced}
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        isCentered
        style={{maxWidth: messageWidth}}
      >
        {message}
      </AppText>
      {action && <Button variant="tinted" {...action} style={styles.spaced} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  shortContent: {paddingVertical: SPACING.sm},
  spaced: {marginTop: SPACING.sm},
});
