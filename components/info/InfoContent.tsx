import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/common/Sheet';
import {AllDetails} from '@/components/info/AllDetails';
import {DetailCard} from '@/components/info/DetailCard';
import {AssetLocationCard} from '@/components/map/AssetLocationCard';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getDayKey} from '@/domain/dayKey';
import {useAssetDetail} from '@/hooks/info/useAssetDetail';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';

/** The cards and buttons below the header. */
export function InfoContent({asset}: {asset: Asset}): ReactNode {
  const {openDay} = useAssetNavigation();
  const {detail, read, retryRead} = useAssetDetail(asset);
  const [isAllDetailsOpen, setIsAllDetailsOpen] = useState(false);

  return (
    <>
      <DetailCard
        asset={asset}
        detail={detail}
        read={read}
        onRetry={retryRead}
      />
      <AssetLocationCard asset={asset} />
      <View style={styles.buttons}>
        <Button
          label="Show this day"
          icon={CalendarDays}
          variant="card"
          onPress={() => openDay(getDayKey(asset.timeMs))}
          style={styles.button}
        />
        <Button
          label="All details"
          icon={List}
          variant="card"
          onPress={() => setIsAllDetailsOpen(true)}
          style={styles.button}
        />
      </View>
      <Sheet
        isOpen={isAllDetailsOpen}
        title="All details"
        onClose={() => setIsAllDetailsOpen(false)}
      >
        <AllDetails asset={asset} detail={detail} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  // Equal widths where both labels fit; otherwise one button a line.
  button: {flexGrow: 1, minWidth: '44%'},
});
