import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {OrderPreview} from '@/components/lock/settings/OrderPreview';
import {SettingOptions} from '@/components/lock/settings/SettingOptions';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
import {DISPLAY_ORDERS} from '@/domain/lock/displayOptions';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {DISPLAY_ORDER_LABELS} from '@/utils/lockLabels';

export default function DisplayOrderRoute(): ReactNode {
  const {settings, updateSettings} = useLockSettings();

  return (
    <FormScreen title="Order">
      <PreviewLayout preview={<OrderPreview />}>
        <SettingOptions
          values={DISPLAY_ORDERS}
          valueLabels={DISPLAY_ORDER_LABELS}
          selectedValue={settings.displayOrder}
          footnote="In file names, 2 comes before 10. With Shuffle on, the slideshow ignores this order."
          onChange={displayOrder => updateSettings({displayOrder})}
        />
      </PreviewLayout>
    </FormScreen>
  );
}
