import {useIsFocused} from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '@/components/common/EmptyState';
import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

type AccessGuardProps = {title: string; children: ReactNode};

/** Replaces a tab's content while photo access is denied. */
export function AccessGuard({title, children}: AccessGuardProps): ReactNode {
  const {permissionStatus, openSystemSettings} = usePhotoAccess();
  const isFocused = useIsFocused();

  if (permissionStatus !== 'denied') {
    return children;
  }

  return (
    <View aria-hidden={!isFocused} style={styles.container}>
      <Screen>
        <ScreenHeader title={title} />
        <EmptyState
          icon={ImageOff}
          title="Photo access is off"
          message="Vitrine needs your photos to show them by day and by place. They are never uploaded."
          action={{
            label: 'Open Settings',
            variant: 'primary',
            onPress: openSystemSettings,
          }}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
