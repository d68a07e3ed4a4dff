import {createFakeImageEditor} from '@/dev/fakes/createFakeImageEditor';
import {getOutputFile} from '@/domain/editor/outputFile';

/** Draws no pixels; the browser tests compare those. */
export function createTestImageEditor(device) {
  return createFakeImageEditor(device, {
    measureImage: async asset => {
      const {width, height} = await device.decodeMedia(asset.uri, 'photo');
      return {width, height};
    },
    renderEdit: async asset =>
      `file:///cache/${getOutputFile(asset.filename).filename}`,
  });
}
