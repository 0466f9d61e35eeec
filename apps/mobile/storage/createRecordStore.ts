import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createRecordCodec } from "./createRecordCodec";

/** Keys per `multiGet`, whose duplicate check takes time quadratic in the key count. */
const READ_BATCH_SIZE = 200;

export interface StoredRecords<Value> {
  values: Value[];
  /** Records that failed validation. They stay in storage, untouched. */
  unreadableCount: number;
}

/** Validated values under one key each. Every method rejects when the device's storage fails. */
export interface RecordStore<Value> {
  /** Resolves to null when the record is absent, and rejects when it is unreadable. */
  read(id: string): Promise<Value | null>;
  readAll(): Promise<StoredRecords<Value>>;
  write(id: string, value: Value): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  /** Removes unreadable records too. */
  removeAll(): Promise<void>;
}

export function createRecordStore<Value>(
  name: string,
  valueSchema: z.ZodType<Value>,
): RecordStore<Value> {
  const prefix = `ductus/${name}/`;
  const codec = createRecordCodec(valueSchema);
  const readKeys = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    async read(id) {
      const json = await AsyncStorage.getItem(prefix + id);
      return json === null ? null : codec.parse(json);
    },

    async readAll() {
      const keys = await readKeys();
      const result: StoredRecords<Value> = { values: [], unreadableCount: 0 };
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
        for (const [, json] of await AsyncStorage.multiGet(batchKeys)) {
          try {
            if (json !== null) result.values.push(codec.parse(json));
          } catch {
            result.unreadableCount++;
          }
        }
      }
      return result;
    },

    async write(id, value) {
      await AsyncStorage.setItem(prefix + id, codec.serialize(value));
    },

    async remove(ids) {
      await AsyncStorage.multiRemove(ids.map((id) => prefix + id));
    },

    async removeAll() {
      await AsyncStorage.multiRemove(await readKeys());
    },
  };
}
