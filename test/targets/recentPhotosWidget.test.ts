import {mapValues} from 'es-toolkit/object';
import {readFileSync} from 'node:fs';
import {z} from 'zod';

import {
  createWidgetSnapshot,
  SNAPSHOT_KEY,
  THUMBNAIL_DIRECTORY_PATH,
} from '@/domain/widget/widgetSnapshot';
import {createAsset} from '@/test/support/createAsset';

const SWIFT_SOURCE = readFileSync(
  'targets/widget/RecentPhotosWidget.swift',
  'utf8',
);
const SCHEMAS_BY_SWIFT_TYPE = {
  Bool: z.boolean(),
  Double: z.number(),
  String: z.string(),
  URL: z.url(),
};

function readPropertyTypes(structName) {
  const [, body] = SWIFT_SOURCE.match(
    new RegExp(`^struct ${structName}: Decodable(.+?)^}`, 'ms'),
  );
  return Object.fromEntries(
    Array.from(body.matchAll(/let (\w+): (\S+)/g), match => match.slice(1)),
  );
}

/** A schema that accepts the JSON that Swift decodes into `swiftType`. */
function createSchema(swiftType) {
  if (swiftType.startsWith('[')) {
    return z.array(createSchema(swiftType.slice(1, -1)));
  }
  return (
    SCHEMAS_BY_SWIFT_TYPE[swiftType] ??
    z.object(mapValues(readPropertyTypes(swiftType), createSchema))
  );
}

describe('RecentPhotosWidget.swift', () => {
  it("decodes every key of the snapshot's entries", () => {
    const asset = createAsset({id: 'ph://9F-1/L0/001'});
    const snapshot = createWidgetSnapshot([asset], asset.timeMs, () => 'Photo');

    const decodedSnapshot = createSchema('Snapshot').parse(snapshot);

    expect(decodedSnapshot).toEqual({entries: snapshot.entries});
  });

  it('reads the key that the app writes', () => {
    expect(SWIFT_SOURCE).toContain(`string(forKey: "${SNAPSHOT_KEY}")`);
  });

  it('reads the directory that the app writes', () => {
    expect(SWIFT_SOURCE).toContain(
      `appendingPathComponent("${THUMBNAIL_DIRECTORY_PATH}")`,
    );
  });
});
