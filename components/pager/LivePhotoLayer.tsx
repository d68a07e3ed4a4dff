import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {PagerOverlay} from '@/components/pager/PagerOverlay';
import type {LivePhotoPlayback} from '@/hooks/preview/useLivePhoto';
import {useServices} from '@/hooks/useServices';

export function LivePhotoLayer({
  playback,
}: {
  playback: LivePhotoPlayback;
}): ReactNode {
  const {VideoView} = useServices();
  const {isPlaying, videoUri, startPlayback, stopPlayback, reportFailure} =
    playback;

  return (
    <>
      {videoUri !== null && (
        <VideoView
          key={videoUri}
          uri={videoUri}
          isPlaying
          isMuted={false}
          onInterruption={stopPlayback}
          onEnd={stopPlayback}
          onError={reportFailure}
        />
      )}
      <PagerOverlay slot="badge">
        <Button
          label="Live"
          icon={CircleDotDashed}
          variant={isPlaying ? 'primary' : 'overlay'}
          size="small"
          onPress={startPlayback}
        />
      </PagerOverlay>
    </>
  );
}
