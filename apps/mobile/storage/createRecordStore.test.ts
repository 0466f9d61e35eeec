import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createRecordStore } from "./createRecordStore";

const store = createRecordStore("count", z.number());
const storageError = new Error("database or disk is full");

test("a value is stored under its own key with the format version", async () => {
  await store.write("first", 1);

  expect(await AsyncStorage.getItem("ductus/count/first")).toBe(
    '{"formatVersion":1,"value":1}',
  );
  expect(await store.read("first")).toBe(1);
});

test("an absent record reads as null", async () => {
  expect(await store.read("absent")).toBeNull();
});

test("a store does not read the records of one whose name starts with its own", async () => {
  await createRecordStore("counter", z.number()).write("first", 1);

  expect(await store.readAll()).toEqual({ values: [], unreadableCount: 0 });
});

test("readAll returns every record when there are several batches", async () => {
  const values = Array.from({ length: 450 }, (_, index) => index);
  for (const value of values) await store.write(String(value), value);

  expect(await store.readAll()).toEqual({ values, unreadableCount: 0 });
});

test("remove deletes only the given records", async () => {
  for (const value of [1, 2, 3]) await store.write(String(value), value);

  await store.remove(["1", "3"]);

  expect((await store.readAll()).values).toEqual([2]);
});

describe.each([
  ["truncated JSON", '{"formatVersion":1,"val'],
  ["a value of another type", '{"formatVersion":1,"value":"one"}'],
  ["a later format version", '{"formatVersion":2,"value":1}'],
])("a record with %s", (_, json) => {
  beforeEach(() => AsyncStorage.setItem("ductus/count/invalid", json));

  test("is counted and left untouched while the others load", async () => {
    await store.write("valid", 7);

    expect(await store.readAll()).toEqual({ values: [7], unreadableCount: 1 });
    expect(await AsyncStorage.getItem("ductus/count/invalid")).toBe(json);
  });

  test("makes read reject", async () => {
    await expect(store.read("invalid")).rejects.toThrow();
  });
});

test("an invalid value is rejected and the stored one is kept", async () => {
  await store.write("first", 1);

  await expect(store.write("first", Number.NaN)).rejects.toThrow();

  expect(await store.read("first")).toBe(1);
});

test("readAll rejects when the storage fails", async () => {
  await store.write("first", 1);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(storageError);

  await expect(store.readAll()).rejects.toBe(storageError);
});

test("write rejects when the storage fails", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(storageError);

  await expect(store.write("first", 1)).rejects.toBe(storageError);
});
