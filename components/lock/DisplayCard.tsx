import {useRouter} from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {SourceSummary} from '@/components/lock/start/SourceSummary';
import {StartLockSheet} from '@/components/lock/StartLockSheet';
import {RADIUS, SPACING} from '@/constants/theme';
import type {LockMode} from '@/domain/lock/lockSession';
import {isWholeLibrary} from '@/domain/lock/lockSource';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {
  isStartDisabled,
  useLockScopeStatus,
} from '@/hooks/lock/useLockScopeStatus';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';

/** Shows what is on display, with the buttons that start each lock mode. */
export function DisplayCard(): ReactNode {
  const router = useRouter();
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetMode, setSheetMode] = useState<LockMode>('kiosk');
  const kioskScope = useLockScope('kiosk');
  const exhibitionScope = useLockScope('exhibition');
  const kioskStatus = useLockScopeStatus(kioskScope);
  const exhibitionStatus = useLockScopeStatus(exhibitionScope);
  // The modes differ only while the source setting is unset.
  const hasSeparateScopes =
    isWholeLibrary(exhibitionScope) && !isWholeLibrary(kioskScope);

  function openSourceScreen(): void {
    router.navigate('/settings/display-source');
  }

  function openSheet(mode: LockMode): void {
    setSheetMode(mode);
    setIsSheetOpen(true);
  }

  return (
    <View style={[styles.card, {backgroundColor: colors.sheetBackground}]}>
      {hasSeparateScopes && (
        <View style={!hasLargeText && styles.upperSummary}>
          <SourceSummary
            overline="On display in Kiosk"
            scope={kioskScope}
            onChange={openSourceScreen}
          />
        </View>
      )}
      <SourceSummary
        overline={hasSeparateScopes ? 'On display in Exhibition' : 'On display'}
        scope={exhibitionScope}
        onChange={openSourceScreen}
      />
      <View style={styles.buttons}>
        <Button
          label="Start Kiosk"
          icon={hasLargeText ? undefined : Lock}
          variant="card"
          isDisabled={isStartDisabled(kioskStatus)}
          onPress={() => openSheet('kiosk')}
          style={styles.button}
        />
        <Button
          label="Start Exhibition"
          icon={hasLargeText ? undefined : Play}
          isIconFilled
          isDisabled={isStartDisabled(exhibitionStatus)}
          onPress={() => openSheet('exhibition')}
          style={styles.button}
        />
      </View>
      <StartLockSheet
        isOpen={isSheetOpen}
        mode={sheetMode}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card},
  upperSummary: {marginBottom: -SPACING.lg},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: 14,
    paddingTop: 0,
  },
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
