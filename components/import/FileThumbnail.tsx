import {Image} from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/common/Icon';
import {getFileMediaType, type ImportFile} from '@/domain/import/importFile';
import {useTheme} from '@/hooks/useTheme';

/** Fills its parent. A video or an undecodable photo shows an icon. */
export function FileThumbnail({file}: {file: ImportFile}): ReactNode {
  const {colors} = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isVideo = getFileMediaType(file.name) === 'video';

  return (
    <View style={[styles.frame, {backgroundColor: colors.sheetBackground}]}>
      {isVideo || failedUri === file.uri ? (
        <Icon
          icon={isVideo ? Film : ImageIcon}
          color="accent"
          strokeWidth={1.75}
        />
      ) : (
        <Image
          source={{uri: file.uri}}
          // A computer can replace the file under the same URI.
          cachePolicy="none"
          autoplay={false}
          accessibilityLabel=""
          onError={() => setFailedUri(file.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
