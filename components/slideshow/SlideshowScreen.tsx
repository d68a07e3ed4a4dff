import {useIsFocused, useNavigation, useRouter} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {Button} from '@/components/common/Button';
import {EmptyState} from '@/components/common/EmptyState';
import {SlideshowPlayer} from '@/components/slideshow/SlideshowPlayer';
import {SlideshowSpinner} from '@/components/slideshow/SlideshowSpinner';
import {COLORS, SPACING} from '@/constants/theme';
import {createAssetList} from '@/domain/assetList';
import {findAssetIndex} from '@/domain/assetOrder';
import {useAsset} from '@/hooks/useAsset';
import {useGoBack} from '@/hooks/useGoBack';
import {useRegisteredScope} from '@/hooks/useRegisteredScope';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useStores} from '@/hooks/useStores';
import {useSystemBack} from '@/hooks/useSystemBack';
import {ColorSchemeContext} from '@/hooks/useTheme';

type SlideshowScreenProps = {scopeId?: string; initialAssetId?: string};

export function SlideshowScreen({
  scopeId,
  initialAssetId,
}: SlideshowScreenProps): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const {slideshowSettingsStore} = useStores();
  const {isLooping} = useStore(slideshowSettingsStore).values;
  const {assets, loadStatus} = useScopeAssets(useRegisteredScope(scopeId));
  const [assetId, setAssetId] = useState(initialAssetId);
  const asset = useAsset(assetId);
  const assetIndex = asset ? Math.max(findAssetIndex(assets, asset), 0) : 0;
  // A linked asset may be outside the newest page.
  const isLoading = loadStatus === 'loading' && (!asset || assets.length === 0);
  const isPlayable = !isLoading && assets.length > 0;

  function closeSlideshow(): void {
    if (!isPlayable) {
      goBack();
    } else if (navigation.isFocused()) {
      router.dismissTo({
        pathname: '/preview',
        params: {scopeId, assetId: assets[assetIndex].id},
      });
    }
  }

  useSystemBack(isFocused, closeSlideshow);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" hidden />
      <View onAccessibilityEscape={closeSlideshow} style={styles.screen}>
        {isLoading && (
          <>
            <SlideshowSpinner />
            <Button
              label="Close"
              icon={X}
              variant="overlay"
              onPress={closeSlideshow}
              style={[styles.closeButton, {marginBottom: insets.bottom}]}
            />
          </>
        )}
        {!isLoading && !isPlayable && (
          <EmptyState
            icon={ImageOff}
            title="Nothing to play"
            message="These items are no longer available."
            action={{label: 'Close', onPress: closeSlideshow}}
          />
        )}
        {isPlayable && (
          <SlideshowPlayer
            assets={createAssetList(assets)}
            assetIndex={assetIndex}
            isLooping={isLooping}
            onAssetChange={nextAsset => setAssetId(nextAsset.id)}
            onClose={closeSlideshow}
          />
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.dark.mediaBackground},
  closeButton: {position: 'absolute', bottom: SPACING.xl, alignSelf: 'center'},
});
