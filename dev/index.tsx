import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';

import {App} from '@/components/root/App';
import {createBrowserDevice} from '@/dev/browser/createBrowserDevice';
import {emulateFontScale} from '@/dev/browser/emulateFontScale';
import {emulateGestureCapture} from '@/dev/browser/emulateGestureCapture';
import {isDesktopWindow, showPhoneFrame} from '@/dev/browser/phoneFrame';
import {preventClickAfterLongPress} from '@/dev/browser/preventClickAfterLongPress';
import {preventClippedViewScroll} from '@/dev/browser/preventClippedViewScroll';
import {createFakeServices} from '@/dev/createFakeServices';

async function startApp(): Promise<void> {
  const startTime = performance.now();
  const fakeDevice = await createBrowserDevice();
  const services = createFakeServices(fakeDevice);
  performance.measure('createFakeServices', {start: startTime});

  // Lets the console and browser tests act as the system or another app.
  Object.assign(window, {fakeDevice});
  emulateFontScale(fakeDevice);
  emulateGestureCapture();
  preventClickAfterLongPress();
  preventClippedViewScroll();
  registerRootComponent(() => <App services={services} />);
}

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  startApp().catch((error: unknown) => {
    document.body.textContent = `Failed to start the dev entry: ${String(error)}`;
  });
}
