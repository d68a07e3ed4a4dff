import {difference, partition, uniq} from 'es-toolkit/array';
import type {AndroidManifest} from 'expo/config-plugins';

/** The names, without `android.permission.`, that `manifest` adds or removes. */
export function listPermissions(
  {manifest}: AndroidManifest,
  action: 'add' | 'remove',
): string[] {
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  const [removals, additions] = partition(
    elements,
    element => element.$['tools:node'] === 'remove',
  );
  return (action === 'add' ? additions : removals).map(element =>
    element.$['android:name'].replace('android.permission.', ''),
  );
}

/** The sorted permissions that Gradle's manifest merger leaves in the app. */
export function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const addedPermissions = [appManifest, ...libraryManifests].flatMap(
    manifest => listPermissions(manifest, 'add'),
  );
  return difference(
    uniq(addedPermissions),
    listPermissions(appManifest, 'remove'),
  ).sort();
}
