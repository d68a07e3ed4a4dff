import {z} from 'zod';

import type {AssetRecord, LibraryData} from '@/dev/library/assetRecord';

// Invalid values are kept, as NaN or null, for normalizeAsset to handle.
const numberSchema = z.number().nullable().catch(null);
const timeSchema = z
  .union([z.number(), z.string().transform(Date.parse)])
  .nullable()
  .catch(null);

const assetSchema = z
  .object({
    id: z.string(),
    uri: z.string(),
    videoUri: z.string().optional(),
    filename: z.string().nullable().default(null),
    mediaType: z.enum(['photo', 'video', 'live']).default('photo'),
    subtype: z.array(z.string()).default([]),
    creationDate: timeSchema,
    modificationDate: timeSchema,
    latitude: numberSchema,
    longitude: numberSchema,
    width: numberSchema,
    height: numberSchema,
    /** In seconds. */
    duration: numberSchema,
    fileSize: z.number().optional(),
    isFavorite: z.boolean().default(false),
    isCloudOnly: z.boolean().default(false),
    exif: z.record(z.string(), z.unknown()).catch({}),
  })
  .transform(
    ({
      mediaType,
      subtype,
      creationDate,
      modificationDate,
      duration,
      ...fields
    }): AssetRecord => ({
      ...fields,
      mediaType: mediaType === 'video' ? 'video' : 'photo',
      subtypes: mediaType === 'live' ? [...subtype, 'livePhoto'] : subtype,
      creationTimeMs: creationDate,
      modificationTimeMs: modificationDate,
      durationMs: duration === null ? null : duration * 1000,
    }),
  );

const librarySchema = z.object({
  assets: z.array(assetSchema).default([]),
  albums: z
    .array(
      z.object({
        id: z.string(),
        title: z.string(),
        kind: z.enum(['user', 'smart']).default('user'),
        assetIds: z.array(z.string()),
      }),
    )
    .default([]),
  importFiles: z
    .array(z.object({path: z.string(), uri: z.string()}))
    .default([]),
});

export async function fetchLibraryData(
  libraryUrl: string,
): Promise<LibraryData> {
  const response = await fetch(libraryUrl);
  if (!response.ok) {
    throw new Error(
      `Failed to fetch libraryUrl=${libraryUrl}, status=${response.status}`,
    );
  }
  return librarySchema.parse(await response.json());
}
