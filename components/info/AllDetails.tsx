import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {AssetDetail} from '@/domain/exif/assetDetail';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {formatFileRows} from '@/utils/detailFormat';
import {formatExifSections} from '@/utils/exifFormat';

type AllDetailsProps = {asset: Asset; detail: AssetDetail};

/** The file's properties, then every EXIF tag. */
export function AllDetails({asset, detail}: AllDetailsProps): ReactNode {
  const locale = useLocale();
  const hasLargeText = useHasLargeText();
  const sections = [
    {title: 'File', rows: formatFileRows(asset, detail, locale)},
    ...formatExifSections(detail.tags, locale),
  ];

  return sections.map(({title, rows}) => (
    <ListGroup key={title} title={title}>
      {rows.map(({label, value}, index) => (
        <View
          key={index}
          accessible
          style={[styles.row, !hasLargeText && styles.inlineRow]}
        >
          <AppText color="textSecondary">{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListGroup>
  ));
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: 10},
  // A value that does not fit beside its label moves below it.
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  value: {maxWidth: '100%'},
});
