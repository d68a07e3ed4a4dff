import {execFileSync} from 'node:child_process';
import {cpSync, symlinkSync} from 'node:fs';
import path from 'node:path';

/** Finding these values in the output shows that the environment reaches it. */
export const CHECK_ENVIRONMENT = {
  APP_BUNDLE_IDENTIFIER: 'com.example.vitrine',
  APPLE_TEAM_ID: 'ABCDE12345',
  EAS_BUILD_IOS_BUILD_NUMBER: '42',
};

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'app.json',
  'assets/images',
  'package.json',
  'package-lock.json',
  'targets',
];

function runExpo(commandArguments: string[], workingDirectory: string): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: workingDirectory,
      stdio: 'inherit',
      env: {
        ...process.env,
        ...CHECK_ENVIRONMENT,
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
}

/** Prebuilds a copy, because prebuild replaces ios/ and android/. */
export function generateNativeProjects(projectDirectory: string): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(
      path.join(REPOSITORY_DIRECTORY, inputPath),
      path.join(projectDirectory, inputPath),
      {recursive: true},
    );
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

export function exportBundles(exportDirectory: string): void {
  // The Hermes compiler has no binary for Linux on Arm.
  const hasHermesCompiler =
    process.platform !== 'linux' || process.arch === 'x64';
  runExpo(
    [
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      `--output-dir=${exportDirectory}`,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    REPOSITORY_DIRECTORY,
  );
}
