import X from 'lucide-react-native/icons/x';
import {type ReactNode, useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {IconButton} from '@/components/common/IconButton';
import {SheetHeader} from '@/components/common/SheetHeader';
import {TouchBlocker} from '@/components/common/TouchBlocker';
import {DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useScreenReaderFocus} from '@/hooks/useScreenReaderFocus';
import {useSheetDrag} from '@/hooks/useSheetDrag';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  hasCloseButton?: boolean;
  /** Scrolls if it is taller than the window. */
  children: ReactNode;
  /** Stays visible below `children`. */
  footer?: ReactNode;
};

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  hasCloseButton = true,
  children,
  footer,
}: SheetProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight, isWide, isShort} = useWindowLayout();
  const isCentered = isWide && !isShort;
  const bottomPadding = {
    paddingBottom: Math.max(isCentered ? 0 : insets.bottom, SCREEN_MARGIN),
  };
  const {dragGesture, dragOffset} = useSheetDrag(onClose);
  const titleRef = useScreenReaderFocus(title);
  const openProgress = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: DURATION_MS.medium,
        easing: isOpen ? Easing.out(Easing.cubic) : Easing.linear,
      }),
    );
  }, [isOpen, openProgress]);

  const backdropStyle = useAnimatedStyle(() => ({opacity: openProgress.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get()},
    ],
  }));

  return (
    <View
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isOpen}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          backdropStyle,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          {paddingTop: insets.top + SPACING.sm},
          isCentered && styles.centeredContainer,
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {backgroundColor: colors.sheetBackground},
            isCentered && styles.centeredPanel,
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <SheetHeader title={title} titleRef={titleRef} subtitle={subtitle}>
              {hasCloseButton && (
                <IconButton
                  label="Close"
                  icon={X}
                  variant="card"
                  onPress={onClose}
                />
              )}
            </SheetHeader>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.content, styles.footer, bottomPadding]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen ? <DoubleTapGuard /> : <TouchBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centeredContainer: {justifyContent: 'center'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  centeredPanel: {
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
  footer: {paddingTop: SPACING.md},
});
