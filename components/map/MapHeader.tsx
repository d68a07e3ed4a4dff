import Scan from 'lucide-react-native/icons/scan';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/common/IconButton';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {FloatingControl} from '@/components/map/FloatingControl';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {SPACING} from '@/constants/theme';

type MapHeaderProps = {onFit?: () => void; yearFilter?: ReactNode};

export function MapHeader({onFit, yearFilter}: MapHeaderProps): ReactNode {
  return (
    <>
      <ScreenHeader title="Map">
        <View style={styles.controls}>
          {onFit && (
            <FloatingControl>
              <IconButton
                label="Fit map to photos"
                icon={Scan}
                variant="card"
                onPress={onFit}
              />
            </FloatingControl>
          )}
          {yearFilter}
        </View>
      </ScreenHeader>
      <LimitedAccessBanner />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', gap: SPACING.sm},
});
