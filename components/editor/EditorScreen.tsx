import {StatusBar} from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {EditorHeader} from '@/components/editor/EditorHeader';
import {EditorMessage} from '@/components/editor/EditorMessage';
import {EditorPlaceholder} from '@/components/editor/EditorPlaceholder';
import {PhotoEditor} from '@/components/editor/PhotoEditor';
import {COLORS} from '@/constants/theme';
import type {AssetScope} from '@/domain/assetScope';
import {useAsset} from '@/hooks/useAsset';
import {useStores} from '@/hooks/useStores';
import {ColorSchemeContext} from '@/hooks/useTheme';

type EditorScreenProps = {assetId: string | undefined; scope: AssetScope};

function EditorContent({assetId, scope}: EditorScreenProps): ReactNode {
  const {libraryStore} = useStores();
  const loadStatus = useStore(libraryStore, state => state.loadStatus);
  const asset = useAsset(assetId);

  if (asset?.mediaType === 'video') {
    return (
      <EditorMessage
        icon={VideoOff}
        title="Videos can't be edited"
        message="Choose a photo to crop, rotate or flip."
      />
    );
  }
  if (asset) {
    // A crop or rotation made in another app invalidates the edit's geometry.
    const sourceKey = `${asset.id}@${asset.width}x${asset.height}`;
    return <PhotoEditor key={sourceKey} asset={asset} scope={scope} />;
  }

  switch (loadStatus) {
    case 'loading':
      return <EditorPlaceholder />;
    case 'error':
      return (
        <>
          <EditorHeader />
          <LoadErrorState />
        </>
      );
    case 'complete':
      return (
        <EditorMessage
          icon={ImageOff}
          title="Photo not available"
          message="It was deleted, or Vitrine no longer has access to it."
        />
      );
  }
}

export function EditorScreen(props: EditorScreenProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        <EditorContent {...props} />
        <DoubleTapGuard />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.dark.mediaBackground},
});
