import plist from '@expo/plist';
import {IOSConfig} from 'expo/config-plugins';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Check} from '@/scripts/nativeCheck/check';
import {CHECK_ENVIRONMENT} from '@/scripts/nativeCheck/expoCommands';

/** The Release configuration of an Xcode target, and the files that it names. */
type Target = {
  name: string;
  buildSettings: Record<string, unknown>;
  infoPlist: IOSConfig.InfoPlist;
  entitlements: Record<string, unknown>;
};

const {APP_BUNDLE_IDENTIFIER, APPLE_TEAM_ID, EAS_BUILD_IOS_BUILD_NUMBER} =
  CHECK_ENVIRONMENT;

const USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that strips it in Release. */
const DEBUG_USAGE_DESCRIPTION_KEY = 'NSLocalNetworkUsageDescription';

function unquoteSetting(value: unknown): string {
  return IOSConfig.XcodeUtils.unquote(String(value));
}

function readTarget(projectDirectory: string, name: string): Target {
  const {buildSettings} = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(projectDirectory),
    {targetName: name, buildConfiguration: 'Release'},
  );

  function readPlist(settingName: string): IOSConfig.InfoPlist {
    const relativePath = unquoteSetting(buildSettings[settingName]);
    const filePath = path.join(projectDirectory, 'ios', relativePath);
    return plist.parse(readFileSync(filePath, 'utf8'));
  }

  return {
    name,
    buildSettings,
    infoPlist: readPlist('INFOPLIST_FILE'),
    entitlements: readPlist('CODE_SIGN_ENTITLEMENTS'),
  };
}

function createTargetChecks(
  {name, buildSettings, entitlements}: Target,
  bundleIdentifier: string,
): Check[] {
  return [
    {
      name: `ios: ${name} has the configured bundle identifier`,
      actual: unquoteSetting(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
      expected: bundleIdentifier,
    },
    {
      name: `ios: ${name} is signed by the configured team`,
      actual: unquoteSetting(buildSettings.DEVELOPMENT_TEAM),
      expected: APPLE_TEAM_ID,
    },
    {
      name: `ios: ${name} is in the app group`,
      actual: entitlements['com.apple.security.application-groups'],
      expected: [`group.${APP_BUNDLE_IDENTIFIER}`],
    },
    {
      name: `ios: ${name} supports iPhone and iPad`,
      actual: unquoteSetting(buildSettings.TARGETED_DEVICE_FAMILY),
      expected: '1,2',
    },
  ];
}

function createPermissionChecks({infoPlist}: Target): Check[] {
  const allowedKeys = [...USAGE_DESCRIPTION_KEYS, DEBUG_USAGE_DESCRIPTION_KEY];
  return [
    ...USAGE_DESCRIPTION_KEYS.map(key => ({
      name: `ios: ${key} is the app's own text`,
      actual: String(infoPlist[key]).startsWith('Vitrine '),
      expected: true,
    })),
    {
      name: 'ios: no location, microphone, camera or other permission',
      actual: Object.keys(infoPlist).filter(
        key => key.endsWith('UsageDescription') && !allowedKeys.includes(key),
      ),
      expected: [],
    },
  ];
}

function createCapabilityChecks({infoPlist}: Target): Check[] {
  const expectedValues = {
    // Read In needs Documents to show in Finder and in Files.
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
    // The widget's background task; no audio or location mode.
    BGTaskSchedulerPermittedIdentifiers: [
      'com.expo.modules.backgroundtask.processing',
    ],
    UIBackgroundModes: ['fetch', 'processing'],
    // Split-screen requires both.
    UIRequiresFullScreen: false,
    'UISupportedInterfaceOrientations~ipad': [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ],
  };
  return Object.entries(expectedValues).map(([key, expected]) => ({
    name: `ios: Info.plist sets ${key}`,
    actual: infoPlist[key],
    expected,
  }));
}

function createWidgetChecks(app: Target, widget: Target): Check[] {
  return [
    {
      name: 'ios: the widget target is a WidgetKit extension',
      actual: widget.infoPlist.NSExtension,
      expected: {NSExtensionPointIdentifier: 'com.apple.widgetkit-extension'},
    },
    {
      name: "ios: the widget has the app's deployment target",
      actual: widget.buildSettings.IPHONEOS_DEPLOYMENT_TARGET,
      expected: app.buildSettings.IPHONEOS_DEPLOYMENT_TARGET,
    },
    {
      name: 'ios: the widget has the build number from EAS',
      actual: unquoteSetting(widget.buildSettings.CURRENT_PROJECT_VERSION),
      expected: EAS_BUILD_IOS_BUILD_NUMBER,
    },
    {
      name: "ios: the app opens the widget's vitrine:// links",
      actual: app.infoPlist.CFBundleURLTypes?.some(urlType =>
        urlType.CFBundleURLSchemes.includes('vitrine'),
      ),
      expected: true,
    },
  ];
}

export function createIosChecks(projectDirectory: string): Check[] {
  const app = readTarget(projectDirectory, 'Vitrine');
  const widget = readTarget(projectDirectory, 'VitrineWidget');

  return [
    ...createTargetChecks(app, APP_BUNDLE_IDENTIFIER),
    ...createTargetChecks(widget, `${APP_BUNDLE_IDENTIFIER}.widget`),
    ...createPermissionChecks(app),
    ...createCapabilityChecks(app),
    ...createWidgetChecks(app, widget),
  ];
}
