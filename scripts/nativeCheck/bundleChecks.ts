import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

import type {Check} from '@/scripts/nativeCheck/check';

/** Metro writes a source path from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

const sourceMapSchema = z.object({sources: z.array(z.string())});

function readSourcePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter(filename => filename.endsWith('.map'))
    .flatMap(filename => {
      const json = readFileSync(path.join(bundleDirectory, filename), 'utf8');
      return sourceMapSchema.parse(JSON.parse(json)).sources;
    });
}

export function createBundleChecks(
  exportDirectory: string,
  platform: 'ios' | 'android',
): Check[] {
  const sourcePaths = readSourcePaths(
    path.join(exportDirectory, '_expo/static/js', platform),
  );

  return [
    {
      // Also fails if the path format changes, which would disable the next check.
      name: `${platform}: the bundle holds the production entry`,
      actual: sourcePaths.includes('/index.tsx'),
      expected: true,
    },
    {
      name: `${platform}: the bundle holds no development code`,
      actual: sourcePaths.filter(sourcePath =>
        DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
      ),
      expected: [],
    },
  ];
}
