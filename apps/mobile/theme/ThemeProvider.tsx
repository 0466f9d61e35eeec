import { createContext, type ReactNode, use, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { usePreferences } from "@/settings/usePreferences";
import { type Colors, palettes } from "./tokens";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const themes: Record<"light" | "dark", Theme> = {
  light: { colors: palettes.light, isDark: false },
  dark: { colors: palettes.dark, isDark: true },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { theme } = usePreferences();
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  // The keyboard, alerts and share sheet follow the native scheme.
  useEffect(() => {
    setNativeColorScheme(theme === "system" ? "unspecified" : theme);
  }, [theme, setNativeColorScheme]);

  return (
    <ThemeContext value={themes[theme === "system" ? systemScheme : theme]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
