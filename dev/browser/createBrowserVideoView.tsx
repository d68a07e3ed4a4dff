import type {VideoView} from '@/services/videoView';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createBrowserVideoView(_device: FakeDevice): VideoView {
  return () => null;
}
