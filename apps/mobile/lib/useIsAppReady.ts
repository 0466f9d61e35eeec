import Ionicons from "@expo/vector-icons/Ionicons";
import { LeagueSpartan_400Regular } from "@expo-google-fonts/league-spartan/400Regular";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { preferencesQuery } from "@/settings/usePreferences";

/** Holds the splash screen until the fonts and the theme have loaded or failed. */
export function useIsAppReady(): boolean {
  const [hasFonts, fontError] = useFonts({
    LeagueSpartan_400Regular,
    LeagueSpartan_700Bold,
    ...Ionicons.font,
  });
  const { isFetched: hasPreferences } = useQuery(preferencesQuery);
  const isReady = (hasFonts || fontError !== null) && hasPreferences;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
