import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {ImageEditor} from '@/services/imageEditor';

/** Puts the device's access checks and injected failures before `renderer`. */
export function createFakeImageEditor(
  device: FakeDevice,
  renderer: ImageEditor,
): ImageEditor {
  return {
    measureImage: async asset => {
      await beginLibraryCall(device, 'measureImage');
      getAccessibleRecord(device, asset.id);
      return renderer.measureImage(asset);
    },
    renderEdit: async (asset, edit) => {
      await beginLibraryCall(device, 'renderEdit');
      getAccessibleRecord(device, asset.id);
      return renderer.renderEdit(asset, edit);
    },
  };
}
