import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {createAndroidChecks} from '@/scripts/nativeCheck/androidChecks';
import {createBundleChecks} from '@/scripts/nativeCheck/bundleChecks';
import {type Check, formatCheck, hasPassed} from '@/scripts/nativeCheck/check';
import {
  exportBundles,
  generateNativeProjects,
} from '@/scripts/nativeCheck/expoCommands';
import {createIosChecks} from '@/scripts/nativeCheck/iosChecks';

const {values: options} = parseArgs({
  options: {'skip-bundles': {type: 'boolean'}},
});

function reportChecks(checks: Check[]): void {
  console.log(checks.map(formatCheck).join('\n'));
  if (!checks.every(hasPassed)) {
    process.exitCode = 1;
  }
}

async function runChecks(outputDirectory: string): Promise<void> {
  const projectDirectory = path.join(outputDirectory, 'project');
  generateNativeProjects(projectDirectory);
  reportChecks(createIosChecks(projectDirectory));
  reportChecks(await createAndroidChecks(projectDirectory));

  if (!options['skip-bundles']) {
    const exportDirectory = path.join(outputDirectory, 'export');
    exportBundles(exportDirectory);
    reportChecks(createBundleChecks(exportDirectory, 'ios'));
    reportChecks(createBundleChecks(exportDirectory, 'android'));
  }
  console.log(`Native checks ${process.exitCode ? 'failed' : 'passed'}.`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'vitrine-native-'));

runChecks(temporaryDirectory)
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, {recursive: true}));
