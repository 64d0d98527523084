import type * as z from 'zod';

import type { StorageKey, UserStore } from '../types';
import { drawSchema, favoriteSchema, settingsSchema, type UserData } from './schemas';

export interface LoadedUserData {
  data: UserData;
  /** Keys whose value was partly or wholly invalid. `data` holds the valid part. */
  corruptKeys: StorageKey[];
  /** Keys whose read was rejected. `data` holds their defaults. */
  unreadableKeys: StorageKey[];
}

interface ParsedValue<Value> {
  value: Value;
  isCorrupt: boolean;
}

/** Returns undefined, which no schema accepts, when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseList<Item>(json: unknown, schema: z.ZodType<Item>): ParsedValue<Item[]> {
  if (!Array.isArray(json)) return { value: [], isCorrupt: true };
  const value = json.map(item => schema.safeParse(item).data).filter(item => item !== undefined);
  return { value, isCorrupt: value.length < json.length };
}

/** Reads all three keys and writes nothing. A failure of one key never affects another. */
export async function loadUserData(
  userStore: UserStore,
  defaults: UserData
): Promise<LoadedUserData> {
  const corruptKeys: StorageKey[] = [];
  const unreadableKeys: StorageKey[] = [];

  async function loadValue<Key extends StorageKey>(
    key: Key,
    parse: (json: unknown) => ParsedValue<UserData[Key]>
  ): Promise<UserData[Key]> {
    let text: string | null = null;
    try {
      text = await userStore.load(key);
    } catch {
      unreadableKeys.push(key);
    }
    if (text === null) return defaults[key];
    const { value, isCorrupt } = parse(parseJson(text));
    if (isCorrupt) corruptKeys.push(key);
    return value;
  }

  const [favorites, draws, settings] = await Promise.all([
    loadValue('favorites', json => parseList(json, favoriteSchema)),
    loadValue('draws', json => parseList(json, drawSchema)),
    loadValue('settings', json => {
      const { data, success } = settingsSchema.safeParse(json);
      return { value: data ?? defaults.settings, isCorrupt: !success };
    }),
  ]);
  return { data: { favorites, draws, settings }, corruptKeys, unreadableKeys };
}
