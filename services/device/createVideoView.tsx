import type {AssetReader} from '@/services/assetReader';
import type {VideoView} from '@/services/videoView';

export function createVideoView(_assetReader: AssetReader): VideoView {
  return () => null;
}
