import {Redirect} from 'expo-router';
import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {AccessGuard} from '@/components/permission/AccessGuard';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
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
        <PreviewLayout preview={<WidgetPreviewCard />}>
          <WidgetInstructions />
        </PreviewLayout>
      </FormScreen>
    </AccessGuard>
  );
}
