import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createBundleChecks} from '@/scripts/nativeCheck/bundleChecks';
import {hasPassed} from '@/scripts/nativeCheck/check';

function isBundleAccepted(sources) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'vitrine-test-'));
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js/ios');
  try {
    mkdirSync(bundleDirectory, {recursive: true});
    writeFileSync(
      path.join(bundleDirectory, 'index.hbc.map'),
      JSON.stringify({sources}),
    );
    return createBundleChecks(exportDirectory, 'ios').every(hasPassed);
  } finally {
    rmSync(exportDirectory, {recursive: true});
  }
}

describe('createBundleChecks', () => {
  it.each(['dev', 'test', 'e2e', 'bench'])(
    'rejects a module from %s/',
    directoryName => {
      expect(
        isBundleAccepted(['/index.tsx', `/${directoryName}/module.ts`]),
      ).toBe(false);
    },
  );

  it("accepts a dependency's own dev/ directory", () => {
    expect(
      isBundleAccepted(['/index.tsx', '/node_modules/library/dev/module.js']),
    ).toBe(true);
  });

  it('rejects source paths in an unknown format', () => {
    expect(isBundleAccepted(['index.tsx', 'dev/module.ts'])).toBe(false);
  });
});
