import { queryOptions, useQuery } from "@tanstack/react-query";
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  readPreferences,
} from "./preferences";

export const preferencesQuery = queryOptions({
  queryKey: ["preferences"],
  queryFn: readPreferences,
});

export function usePreferences(): Preferences {
  return useQuery(preferencesQuery).data ?? DEFAULT_PREFERENCES;
}
