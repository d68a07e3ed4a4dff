import {z} from 'zod';

import {LIBRARY_SHAPES} from '@/dev/library/generateRecords';

declare global {
  interface Window {
    /** The Navigation API, which TypeScript's DOM types lack. */
    navigation?: {activation: NavigationActivation | null};
  }
}

const QUERY_STORAGE_KEY = 'dev.query';

const listSchema = z
  .string()
  .transform(text => text.split(','))
  .default([]);

export const permissionStatusSchema = z.enum([
  'undetermined',
  'granted',
  'limited',
  'denied',
]);

const parametersSchema = z.object({
  permissionStatus: permissionStatusSchema.optional(),
  assetCount: z.coerce.number().int().min(0).default(150),
  libraryShape: z.enum(LIBRARY_SHAPES).default('typical'),
  seed: z.coerce.number().int().default(1),
  libraryUrl: z.string().optional(),
  networkState: z.enum(['online', 'offline']).default('online'),
  devicePlatform: z.enum(['ios', 'android']).default('ios'),
  fontScale: z.coerce.number().positive().default(1),
  failingCalls: listSchema,
  stalledCalls: listSchema,
});

type DevParameters = z.infer<typeof parametersSchema> & {
  query: Record<string, string>;
};

/** Navigation drops the query string, so a reload reuses the one it began with. */
export function readParameters(): DevParameters {
  const isReload = window.navigation?.activation?.navigationType === 'reload';
  if (!isReload) {
    sessionStorage.setItem(QUERY_STORAGE_KEY, location.search);
  }
  const query = Object.fromEntries(
    new URLSearchParams(sessionStorage.getItem(QUERY_STORAGE_KEY) ?? ''),
  );
  return {...parametersSchema.parse(query), query};
}
