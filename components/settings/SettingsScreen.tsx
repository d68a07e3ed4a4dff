import {useScrollToTop} from 'expo-router';
import {type ComponentRef, type ReactNode, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {DisplayCard} from '@/components/lock/DisplayCard';
import {ExhibitionSettingsGroup} from '@/components/lock/ExhibitionSettingsGroup';
import {KioskSettingsGroup} from '@/components/lock/KioskSettingsGroup';
import {AboutSettingsGroup} from '@/components/settings/AboutSettingsGroup';
import {LibrarySettingsGroup} from '@/components/settings/LibrarySettingsGroup';
import {SlideshowSettingsGroup} from '@/components/slideshow/SlideshowSettingsGroup';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export function SettingsScreen(): ReactNode {
  const {isWide} = useWindowLayout();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={columnStyle}>
          <DisplayCard />
          <SlideshowSettingsGroup />
          <KioskSettingsGroup />
        </View>
        <View style={columnStyle}>
          <ExhibitionSettingsGroup />
          <LibrarySettingsGroup />
          <AboutSettingsGroup />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: SPACING.xs},
  wideContent: {flexDirection: 'row', gap: SPACING.xl},
  column: {gap: SPACING.lg},
  wideColumn: {flex: 1},
});
