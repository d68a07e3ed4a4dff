import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {ProgressBar} from '@/components/common/ProgressBar';
import {SheetRow} from '@/components/map/SheetRow';
import {SPACING} from '@/constants/theme';
import {useIndexFailure} from '@/hooks/map/useIndexFailure';
import {useStores} from '@/hooks/useStores';

const PROGRESS_LABEL = 'Finding where your photos were taken';

/** Renders nothing unless Android's location index is incomplete. */
export function IndexStatusRow(): ReactNode {
  const {locationIndexStore} = useStores();
  const indexFailure = useIndexFailure();
  const percentage = useStore(locationIndexStore, state =>
    state.indexStatus === 'indexing'
      ? Math.floor(state.indexProgress * 100)
      : null,
  );

  if (indexFailure) {
    return (
      <SheetRow action={{...indexFailure.action, variant: 'card'}}>
        <AppText variant="captionStrong">{indexFailure.title}</AppText>
      </SheetRow>
    );
  }
  if (percentage === null) {
    return null;
  }

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {PROGRESS_LABEL}
        </AppText>
        <AppText variant="captionStrong" color="accent">
          {`${percentage}%`}
        </AppText>
      </View>
      <ProgressBar label={PROGRESS_LABEL} progress={percentage / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {flex: 1},
});
