import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {DisplayPreview} from '@/components/lock/settings/DisplayPreview';
import {SettingOptions} from '@/components/lock/settings/SettingOptions';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
import {BACKGROUND_KINDS} from '@/domain/lock/displayOptions';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {BACKGROUND_KIND_LABELS} from '@/utils/lockLabels';

export default function DisplayBackgroundRoute(): ReactNode {
  const {settings, updateSettings} = useLockSettings();

  return (
    <FormScreen title="Background">
      <PreviewLayout preview={<DisplayPreview />}>
        <SettingOptions
          values={BACKGROUND_KINDS}
          valueLabels={BACKGROUND_KIND_LABELS}
          selectedValue={settings.backgroundKind}
          footnote="Fills the space around a photo. The photo itself is never cropped."
          onChange={backgroundKind => updateSettings({backgroundKind})}
        />
      </PreviewLayout>
    </FormScreen>
  );
}
