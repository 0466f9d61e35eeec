import { useQueryClient } from "@tanstack/react-query";
import { useToast } from "@/components/ui";
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  writePreference,
} from "./preferences";
import { preferencesQuery } from "./usePreferences";

type SetPreference = <Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
) => Promise<void>;

export function useSetPreference(): SetPreference {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return async (name, value) => {
    try {
      await writePreference(name, value);
      queryClient.setQueryData(
        preferencesQuery.queryKey,
        (preferences = DEFAULT_PREFERENCES) => ({
          ...preferences,
          [name]: value,
        }),
      );
    } catch {
      showToast({
        message:
          "That setting could not be saved. Free some space and try again.",
      });
    }
  };
}
