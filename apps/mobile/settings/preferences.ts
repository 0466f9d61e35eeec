import { DEFAULT_SENSITIVITY } from "@ductus/stroke-engine";
import { z } from "zod";
import { createRecordStore } from "@/storage/createRecordStore";

const preferencesSchema = z.object({
  theme: z.enum(["system", "dark", "light"]),
  pressureSensitivity: z.number().min(0).max(1),
  isStylusOnly: z.boolean(),
  isLeftHanded: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: "system",
  pressureSensitivity: DEFAULT_SENSITIVITY,
  isStylusOnly: false,
  isLeftHanded: false,
};

// One record a preference, so that saving one never overwrites another.
const store = createRecordStore("preference", preferencesSchema.partial());

export async function readPreferences(): Promise<Preferences> {
  const { values } = await store.readAll();
  return Object.assign({ ...DEFAULT_PREFERENCES }, ...values);
}

export function writePreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return store.write(name, { [name]: value });
}
