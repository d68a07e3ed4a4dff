import {useRouter} from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Captions from 'lucide-react-native/icons/captions';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {
  BACKGROUND_KIND_LABELS,
  CAPTION_KIND_LABELS,
  DISPLAY_ORDER_LABELS,
  formatSchedule,
} from '@/utils/lockLabels';
import {formatSeconds} from '@/utils/slideshowLabels';

export function ExhibitionSettingsGroup(): ReactNode {
  const router = useRouter();
  const locale = useLocale();
  const {settings} = useLockSettings();

  return (
    <ListGroup
      title="Exhibition"
      footnote="Captions, order and background apply to Kiosk too."
    >
      <ListRow
        icon={Hourglass}
        label="Idle time"
        value={formatSeconds(settings.idleSec, locale)}
        onPress={() => router.navigate('/settings/idle-timeout')}
      />
      <ListRow
        icon={Moon}
        label="Opening hours"
        value={
          settings.isScheduleEnabled
            ? formatSchedule(settings.schedule, locale)
            : 'Off'
        }
        onPress={() => router.navigate('/settings/display-schedule')}
      />
      <ListRow
        icon={Captions}
        label="Captions"
        value={CAPTION_KIND_LABELS[settings.captionKind]}
        onPress={() => router.navigate('/settings/display-captions')}
      />
      <ListRow
        icon={ArrowDownUp}
        label="Order"
        value={DISPLAY_ORDER_LABELS[settings.displayOrder]}
        onPress={() => router.navigate('/settings/display-order')}
      />
      <ListRow
        icon={Layers2}
        label="Background"
        value={BACKGROUND_KIND_LABELS[settings.backgroundKind]}
        onPress={() => router.navigate('/settings/display-background')}
      />
    </ListGroup>
  );
}
