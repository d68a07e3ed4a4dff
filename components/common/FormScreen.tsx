import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {MAX_FORM_WIDTH, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useGoBack} from '@/hooks/useGoBack';

type FormScreenProps = {
  title: string;
  children: ReactNode;
  /** The main action, kept above the tab bar and the keyboard. */
  footer?: ReactNode;
};

/** A screen of the Settings stack: scrolling content of bounded width. */
export function FormScreen({
  title,
  children,
  footer,
}: FormScreenProps): ReactNode {
  const goBack = useGoBack('/settings');

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.column}>
          <ScreenHeader
            title={title}
            leftChevron={{label: 'Back', onPress: goBack}}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  column: {alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH},
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
  footer: {gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.sm},
});
