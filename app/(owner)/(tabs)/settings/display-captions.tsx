import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {DisplayPreview} from '@/components/lock/settings/DisplayPreview';
import {SettingOptions} from '@/components/lock/settings/SettingOptions';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
import {CAPTION_KINDS} from '@/domain/lock/displayOptions';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {CAPTION_KIND_LABELS} from '@/utils/lockLabels';

export default function DisplayCaptionsRoute(): ReactNode {
  const {settings, updateSettings} = useLockSettings();

  return (
    <FormScreen title="Captions">
      <PreviewLayout preview={<DisplayPreview />}>
        <SettingOptions
          values={CAPTION_KINDS}
          valueLabels={CAPTION_KIND_LABELS}
          selectedValue={settings.captionKind}
          footnote="File names are shown without their extension, so “Blue vase.jpg” reads “Blue vase”."
          onChange={captionKind => updateSettings({captionKind})}
        />
      </PreviewLayout>
    </FormScreen>
  );
}
