import type {ConfigContext, ExpoConfig} from 'expo/config';

const DEFAULT_BUNDLE_IDENTIFIER = 'app.vitrine.photos';

/** Extends app.json with the settings that belong to a developer account. */
export default function createAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  // A variable that is left blank in .env is an empty string.
  const bundleIdentifier =
    process.env.APP_BUNDLE_IDENTIFIER || DEFAULT_BUNDLE_IDENTIFIER;
  const appleTeamId = process.env.APPLE_TEAM_ID || undefined;
  const projectId = process.env.EAS_PROJECT_ID;

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier,
      appleTeamId,
      // The widget takes its build number from here, and it must equal the app's.
      buildNumber:
        process.env.EAS_BUILD_IOS_BUILD_NUMBER ?? config.ios?.buildNumber,
      entitlements: {
        // RecentPhotosWidget.swift derives the same name.
        'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
      },
    },
    android: {...config.android, package: bundleIdentifier},
    extra: projectId ? {...config.extra, eas: {projectId}} : config.extra,
  };
}
