import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlbumCover} from '@/components/albums/AlbumCover';
import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {SPACING} from '@/constants/theme';
import type {AssetScope} from '@/domain/assetScope';
import {isWholeLibrary} from '@/domain/lock/lockSource';
import {
  type LockScopeStatus,
  useLockScopeStatus,
} from '@/hooks/lock/useLockScopeStatus';
import {useLockScopeTitle} from '@/hooks/lock/useLockScopeTitle';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {formatNumber} from '@/utils/numberFormat';

const STATUS_MESSAGES: Record<Exclude<LockScopeStatus, 'ready'>, string> = {
  loading: 'Counting items…',
  error: "Couldn't load these items",
  empty: 'Album is empty',
  inaccessible: 'Albums need full photo access',
};

function formatVisibleCount(
  scope: AssetScope,
  assetCount: number,
  locale: string,
): string {
  if (assetCount === 1) {
    return 'Visitors see only 1 item';
  }
  const quantifier = isWholeLibrary(scope) ? 'all' : 'only these';
  // A no-break space keeps the count and its noun on one line.
  return `Visitors see ${quantifier} ${formatNumber(assetCount, locale)}\u00a0items`;
}

type SourceSummaryProps = {
  overline: string;
  scope: AssetScope;
  onChange: () => void;
};

/** The title and the asset count of `scope`, or its load status. */
export function SourceSummary({
  overline,
  scope,
  onChange,
}: SourceSummaryProps): ReactNode {
  const locale = useLocale();
  const hasLargeText = useHasLargeText();
  const {assets} = useScopeAssets(scope);
  const status = useLockScopeStatus(scope);
  const title = useLockScopeTitle(scope);
  const isUnusable = status !== 'ready' && status !== 'loading';
  const description =
    status === 'ready'
      ? formatVisibleCount(scope, assets.length, locale)
      : STATUS_MESSAGES[status];

  return (
    <AppPressable
      aria-label={`${overline}, ${title}, ${description}`}
      accessibilityHint="Changes what visitors see"
      onPress={() => onChange()}
      style={styles.row}
    >
      {!hasLargeText && (
        <AlbumCover width={56} assetId={assets[0]?.id ?? null} />
      )}
      <View style={[styles.texts, !hasLargeText && styles.textsBesideCover]}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isUnusable ? 'destructive' : 'textSecondary'}
        >
          {description}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    paddingRight: 10,
  },
  texts: {flex: 1, gap: 1},
  textsBesideCover: {marginLeft: SPACING.md},
});
