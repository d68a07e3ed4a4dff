import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {NumberedList} from '@/components/common/NumberedList';

const STEPS = [
  {label: 'Touch and hold the Home Screen'},
  {label: 'Tap Edit or +, then Add Widget'},
  {label: 'Search for Vitrine and pick a size'},
];

export function WidgetInstructions(): ReactNode {
  return (
    <>
      <NumberedList title="Add the widget" steps={STEPS} />
      <ListGroup title="Good to know">
        <ListRow
          icon={RefreshCw}
          label="Open Vitrine to update it"
          description="Photos you add or delete in other apps may not change here until you do."
        />
        <ListRow
          icon={Eye}
          label="Anyone can see it"
          description="A visitor who leaves Kiosk or Exhibition sees your Home Screen. Guided Access keeps them in Vitrine."
        />
      </ListGroup>
    </>
  );
}
