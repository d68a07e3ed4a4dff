import {useRouter} from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {useServices} from '@/hooks/useServices';

export function AboutSettingsGroup(): ReactNode {
  const router = useRouter();
  const {deviceInfo} = useServices();

  return (
    <ListGroup
      title="About"
      footnote="Vitrine has no account and never uploads your photos. Maps load from Mapbox for the area on screen."
    >
      <ListRow
        icon={MessageCircle}
        label="Feedback"
        onPress={() => router.navigate('/settings/feedback')}
      />
      <ListRow icon={Info} label="Version" value={deviceInfo.appVersion} />
    </ListGroup>
  );
}
