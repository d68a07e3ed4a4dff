import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {CHEVRON_LAYOUT_WIDTH} from '@/components/common/ChevronButton';
import {IconButton} from '@/components/common/IconButton';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {ColumnCountButton} from '@/components/library/ColumnCountButton';
import {MIN_TOUCH_TARGET, SPACING} from '@/constants/theme';
import {useGoBack} from '@/hooks/useGoBack';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {SelectionStore} from '@/store/selectionStore';
import {formatNumber} from '@/utils/numberFormat';

type GridHeaderProps = {
  title: string;
  subtitle: string | null;
  hasBackButton: boolean;
  hasAssets: boolean;
  hasDateChip: boolean;
  selectionStore: SelectionStore;
  filterChips: ReactNode;
};

export function GridHeader({
  title,
  subtitle,
  hasBackButton,
  hasAssets,
  hasDateChip,
  selectionStore,
  filterChips,
}: GridHeaderProps): ReactNode {
  const locale = useLocale();
  const goBack = useGoBack();
  const {isWide, isShort} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  // A date chip or large text makes the chips too wide to fit beside the title,
  // but with large text a short window cannot spare a row.
  const hasInlineChips = isWide && !hasDateChip && (isShort || !hasLargeText);
  const {isSelecting, selectedIds, startSelection, endSelection} =
    useStore(selectionStore);
  const selectionTitle = `${formatNumber(selectedIds.size, locale)} selected`;
  const subtitleText = subtitle !== null && (
    <AppText
      variant="caption"
      color="textSecondary"
      style={hasLargeText ? styles.inlineSubtitle : styles.subtitle}
    >
      {subtitle}
    </AppText>
  );

  return (
    <>
      <ScreenHeader
        title={isSelecting ? selectionTitle : title}
        leftChevron={
          hasBackButton ? {label: 'Back', onPress: goBack} : undefined
        }
      >
        {hasLargeText && subtitleText}
        {hasInlineChips && (
          <View style={styles.inlineChips}>{filterChips}</View>
        )}
        {/* Hiding a button would move the inline chips. */}
        <ColumnCountButton isDisabled={!hasAssets} />
        {isSelecting && hasLargeText && (
          <IconButton label="Cancel" icon={X} onPress={endSelection} />
        )}
        {isSelecting && !hasLargeText && (
          <Button
            label="Cancel"
            variant="tinted"
            size="small"
            onPress={endSelection}
          />
        )}
        {!isSelecting && (
          <Button
            label="Select"
            variant="tinted"
            size="small"
            isDisabled={!hasAssets}
            onPress={startSelection}
          />
        )}
      </ScreenHeader>
      {!hasLargeText && subtitleText}
      {!hasInlineChips && filterChips}
    </>
  );
}

const styles = StyleSheet.create({
  inlineChips: {maxWidth: '56%'},
  // With large text, ScreenHeader has a second row for its children.
  inlineSubtitle: {flex: 1, marginLeft: CHEVRON_LAYOUT_WIDTH},
  subtitle: {
    marginTop: -SPACING.sm,
    marginBottom: 2,
    marginLeft: (MIN_TOUCH_TARGET + CHEVRON_LAYOUT_WIDTH) / 2,
    pointerEvents: 'none',
  },
});
