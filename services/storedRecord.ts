import {attempt} from 'es-toolkit/util';
import type {ZodType} from 'zod';

import type {KeyValueStorage} from '@/services/keyValueStorage';

/** Resolves to null if the value is absent or invalid. A failed read rejects. */
export async function readStoredRecord<Value>(
  keyValueStorage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await keyValueStorage.getItem(key);
  if (json === null) {
    return null;
  }
  const [, value] = attempt((): unknown => JSON.parse(json));
  return schema.safeParse(value).data ?? null;
}
