import {Redirect} from 'expo-router';
import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {AccessGuard} from '@/components/permission/AccessGuard';
import {WidgetInstructions} from '@/components/widget/WidgetInstructions';
import {WidgetPreviewCard} from '@/components/widget/WidgetPreviewCard';
import {useServices} from '@/hooks/useServices';

export default function WidgetHelpRoute(): ReactNode {
  const {deviceInfo} = useServices();

  if (deviceInfo.platform !== 'ios') {
    return <Redirect href="/settings" />;
  }

  return (
    <AccessGuard title="Widget">
      <FormScreen title="Widget">
        <WidgetPreviewCard />
        <WidgetInstructions />
      </FormScreen>
    </AccessGuard>
  );
}
