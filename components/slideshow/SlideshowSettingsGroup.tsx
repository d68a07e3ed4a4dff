import {useRouter} from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {SwitchRow} from '@/components/common/SwitchRow';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatSeconds, TRANSITION_LABELS} from '@/utils/slideshowLabels';

export function SlideshowSettingsGroup(): ReactNode {
  const router = useRouter();
  const locale = useLocale();
  const {values, updateValues} = useStore(useStores().slideshowSettingsStore);

  return (
    <ListGroup title="Slideshow">
      <ListRow
        label="Interval"
        icon={Timer}
        value={formatSeconds(values.intervalSec, locale)}
        onPress={() => router.navigate('/settings/slideshow-interval')}
      />
      <ListRow
        label="Transition"
        icon={Blend}
        value={TRANSITION_LABELS[values.transition]}
        onPress={() => router.navigate('/settings/slideshow-transition')}
      />
      <SwitchRow
        label="Loop"
        icon={Repeat}
        description={
          values.isLooping ? 'Starts again at the end' : 'Stops at the end'
        }
        isOn={values.isLooping}
        onChange={isLooping => updateValues({isLooping})}
      />
      <SwitchRow
        label="Shuffle"
        icon={Shuffle}
        description={
          values.isShuffled ? 'Plays in random order' : 'Plays in order'
        }
        isOn={values.isShuffled}
        onChange={isShuffled => updateValues({isShuffled})}
      />
    </ListGroup>
  );
}
