import {mergePermissions} from '@/scripts/nativeCheck/androidPermissions';

function createManifest(name, attributes) {
  const element = {
    $: {'android:name': `android.permission.${name}`, ...attributes},
  };
  return {manifest: {'uses-permission': [element]}};
}

describe('mergePermissions', () => {
  it("adds a library's permission", () => {
    const permissions = mergePermissions(createManifest('INTERNET'), [
      createManifest('CAMERA'),
    ]);

    expect(permissions).toEqual(['CAMERA', 'INTERNET']);
  });

  it("omits a library's permission that the app blocks", () => {
    const appManifest = createManifest('CAMERA', {'tools:node': 'remove'});

    expect(mergePermissions(appManifest, [createManifest('CAMERA')])).toEqual(
      [],
    );
  });
});
