import { lightFormat } from "date-fns/lightFormat";

/** Returns the device-local date as YYYY-MM-DD. */
export function getDayKey(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}
