import {StatusBar} from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '@/components/common/EmptyState';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {PreviewHeader} from '@/components/preview/PreviewHeader';
import {PreviewSkeleton} from '@/components/preview/PreviewSkeleton';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {ColorSchemeContext, useTheme} from '@/hooks/useTheme';
import type {LoadStatus} from '@/store/libraryStore';

type PreviewPlaceholderProps = {loadStatus: LoadStatus; onClose: () => void};

function PlaceholderContent({
  loadStatus,
  onClose,
}: PreviewPlaceholderProps): ReactNode {
  const {permissionStatus, manageSelection, openSystemSettings} =
    usePhotoAccess();

  if (permissionStatus === 'denied') {
    return (
      <EmptyState
        icon={ImageOff}
        title="Photo access is off"
        message="Allow access in Settings to see this item. Your photos are never uploaded."
        action={{
          label: 'Open Settings',
          variant: 'primary',
          onPress: openSystemSettings,
        }}
      />
    );
  }
  if (loadStatus === 'loading') {
    return <PreviewSkeleton />;
  }
  if (loadStatus === 'error') {
    return <LoadErrorState />;
  }
  if (permissionStatus === 'limited') {
    return (
      <EmptyState
        icon={ImageOff}
        title="This item isn't available"
        message="It was deleted, or it isn't among the photos you've shared with Vitrine."
        action={{label: 'Manage selection', onPress: manageSelection}}
      />
    );
  }
  return (
    <EmptyState
      icon={ImageOff}
      title="This item isn't available"
      message="It may have been deleted or hidden in your photo library."
      action={{label: 'Browse your photos', onPress: onClose}}
    />
  );
}

/** Preview while it has no asset: loading, failed, missing or denied. */
export function PreviewPlaceholder(props: PreviewPlaceholderProps): ReactNode {
  const {colors} = useTheme();

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={[styles.screen, {backgroundColor: colors.mediaBackground}]}>
        <PlaceholderContent {...props} />
        <View style={styles.header}>
          <PreviewHeader onBack={props.onClose} />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {position: 'absolute', top: 0, left: 0, right: 0},
});
