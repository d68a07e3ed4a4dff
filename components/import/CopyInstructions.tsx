import Laptop from 'lucide-react-native/icons/laptop';
import type {ReactNode} from 'react';

import {NumberedList} from '@/components/common/NumberedList';
import {StatusCard} from '@/components/import/StatusCard';
import {useServices} from '@/hooks/useServices';

const STEPS_BY_PLATFORM = {
  ios: [
    {
      label: 'Connect to your computer',
      description:
        'Select this device in Finder, or in Apple Devices on Windows.',
    },
    {
      label: 'Drag files onto Vitrine',
      description: "You'll find it under Files. Each folder becomes an album.",
    },
    {
      label: 'Import them here',
      description: 'Imported files leave the shared folder.',
    },
  ],
  android: [
    {
      label: 'Connect to your computer',
      description: 'Use a USB cable and choose File transfer on this device.',
    },
    {
      label: 'Copy files into a new folder',
      description:
        'Documents/Vitrine, for example. Each folder inside it becomes an album.',
    },
    {
      label: 'Choose that folder here',
      description: 'Imported files are removed from it.',
    },
  ],
};

export function CopyInstructions(): ReactNode {
  const {deviceInfo} = useServices();

  return (
    <>
      <StatusCard
        icon={Laptop}
        title="Nothing to import yet"
        message="Bring photos and videos over from a computer."
      />
      <NumberedList
        title="How to add files"
        footnote="Read In takes JPG, JPEG, PNG, HEIC, GIF, MOV, MP4 and M4V files."
        steps={STEPS_BY_PLATFORM[deviceInfo.platform]}
      />
    </>
  );
}
