import {difference} from 'es-toolkit/array';
import {AndroidConfig, type AndroidManifest} from 'expo/config-plugins';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

import {
  listPermissions,
  mergePermissions,
} from '@/scripts/nativeCheck/androidPermissions';
import type {Check} from '@/scripts/nativeCheck/check';
import {CHECK_ENVIRONMENT} from '@/scripts/nativeCheck/expoCommands';

const {
  getMainActivityOrThrow,
  getMainApplicationOrThrow,
  readAndroidManifestAsync,
} = AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Maven artifacts have manifests too, which only Gradle can read. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'READ_MEDIA_AUDIO',
  'RECORD_AUDIO',
];

const lockfileSchema = z.object({packages: z.record(z.string(), z.unknown())});

function readLibraryManifests(
  projectDirectory: string,
): Promise<AndroidManifest[]> {
  const lockfilePath = path.join(projectDirectory, 'package-lock.json');
  const {packages} = lockfileSchema.parse(
    JSON.parse(readFileSync(lockfilePath, 'utf8')),
  );
  const manifestPaths = Object.keys(packages)
    .map(packagePath =>
      path.join(projectDirectory, packagePath, 'android', MANIFEST_PATH),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

export async function createAndroidChecks(
  projectDirectory: string,
): Promise<Check[]> {
  const androidDirectory = path.join(projectDirectory, 'android');
  const gradleProperties = readFileSync(
    path.join(androidDirectory, 'gradle.properties'),
    'utf8',
  );
  const proguardRules = readFileSync(
    path.join(androidDirectory, 'app', 'proguard-rules.pro'),
    'utf8',
  );
  const manifest = await readAndroidManifestAsync(
    path.join(androidDirectory, 'app', MANIFEST_PATH),
  );
  const application = getMainApplicationOrThrow(manifest).$;
  const activity = getMainActivityOrThrow(manifest).$;
  const permissions = mergePermissions(
    manifest,
    await readLibraryManifests(projectDirectory),
  );

  return [
    {
      name: 'android: the app has the configured package',
      actual:
        await AndroidConfig.Package.getApplicationIdAsync(projectDirectory),
      expected: CHECK_ENVIRONMENT.APP_BUNDLE_IDENTIFIER,
    },
    {
      name: 'android: minSdkVersion is Android 11',
      actual: gradleProperties.match(/^android\.minSdkVersion=(\d+)$/m)?.[1],
      expected: '30',
    },
    {
      // Expo derives an error's code from the name of its class.
      name: 'android: minification keeps the error codes',
      actual: /^-keep class \* extends .*\.CodedException$/m.test(
        proguardRules,
      ),
      expected: true,
    },
    {
      name: 'android: predictive back is off',
      actual: application['android:enableOnBackInvokedCallback'],
      expected: 'false',
    },
    {
      name: 'android: the activity rotates',
      actual: activity['android:screenOrientation'],
      expected: 'unspecified',
    },
    {
      name: 'android: the activity resizes for split-screen',
      actual: [application, activity].every(
        attributes => attributes['android:resizeableActivity'] !== 'false',
      ),
      expected: true,
    },
    {
      name: 'android: media location and the other expected permissions exist',
      actual: difference(EXPECTED_PERMISSIONS, permissions),
      expected: [],
    },
    {
      name: 'android: neither the app nor a library adds another permission',
      actual: difference(permissions, EXPECTED_PERMISSIONS),
      expected: [],
    },
    {
      name: 'android: location, camera, microphone and audio are blocked',
      actual: difference(
        BLOCKED_PERMISSIONS,
        listPermissions(manifest, 'remove'),
      ),
      expected: [],
    },
  ];
}
