import {createFakeImageEditor} from '@/dev/fakes/createFakeImageEditor';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import {createImageEditor} from '@/services/device/createImageEditor';
import type {ImageEditor} from '@/services/imageEditor';

/** The fake library reads the name of a `blob:` URI from its fragment. */
async function nameBlob(blobUri: string, filename: string): Promise<string> {
  return `${blobUri}#${encodeURIComponent(filename)}`;
}

/** Runs the phone's adapter on expo-image-manipulator's own web build. */
export function createBrowserImageEditor(device: FakeDevice): ImageEditor {
  return createFakeImageEditor(device, createImageEditor(nameBlob));
}
