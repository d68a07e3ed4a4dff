import type {DeviceInfo} from '@/services/deviceInfo';

type SingleAppGuide = {
  title: string;
  linkLabel: string;
  steps: {label: string; description: string}[];
  exitInstruction: string;
};

/** How to turn on the system feature that confines a device to one app. */
export const SINGLE_APP_GUIDES: Record<DeviceInfo['platform'], SingleAppGuide> =
  {
    ios: {
      title: 'Guided Access',
      linkLabel: 'Set up Guided Access',
      steps: [
        {
          label: 'Turn it on',
          description:
            'In the Settings app, open Accessibility, then Guided Access, and set its passcode.',
        },
        {
          label: 'Start Kiosk or Exhibition',
          description: 'Come back to Vitrine and lock the display.',
        },
        {
          label: 'Triple-click the side, top or Home button',
          description: 'Choose Guided Access, then tap Start.',
        },
      ],
      exitInstruction:
        'To leave, triple-click the same button and enter the Guided Access passcode.',
    },
    android: {
      title: 'Screen pinning',
      linkLabel: 'Set up screen pinning',
      steps: [
        {
          label: 'Turn it on',
          description:
            'In the Settings app, search for App pinning. Turn it on, with “Ask for PIN before unpinning”.',
        },
        {
          label: 'Start Kiosk or Exhibition',
          description: 'Come back to Vitrine and lock the display.',
        },
        {
          label: 'Pin Vitrine',
          description:
            "Open the recent apps, tap Vitrine's icon, then tap Pin.",
        },
      ],
      exitInstruction:
        'To leave, swipe up and hold, or hold the Back and Overview buttons, then enter the device PIN.',
    },
  };
