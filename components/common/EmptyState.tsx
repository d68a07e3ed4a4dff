import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button, type ButtonVariant} from '@/components/common/Button';
import {IconBadge} from '@/components/common/IconBadge';
import {SPACING} from '@/constants/theme';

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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <IconBadge icon={icon} diameter={72} />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        style={styles.spaced}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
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
  spaced: {marginTop: SPACING.sm},
  message: {maxWidth: 320},
});
