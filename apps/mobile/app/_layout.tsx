import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  Stack,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useEntitlementRefresh } from "@/billing/useEntitlementRefresh";
import { ToastProvider } from "@/components/ui";
import { useIsAppReady } from "@/lib/useIsAppReady";
import { useTheme } from "@/theme/ThemeProvider";
import { radius } from "@/theme/tokens";

export { ErrorScreen as ErrorBoundary } from "@/components/layout/ErrorScreen";

// A link that opens a screen directly still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  useEntitlementRefresh();
  if (!useIsAppReady()) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  };
  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ToastProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? "none" : "default",
          }}
        >
          <Stack.Screen name="(tabs)" />
          {/* A rightward hairline must not start the back swipe. */}
          <Stack.Screen
            name="practice/[exerciseId]"
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="attempt"
            options={{
              presentation: "formSheet",
              sheetAllowedDetents: [0.85],
              sheetCornerRadius: radius.lg,
              sheetGrabberVisible: true,
            }}
          />
        </Stack>
      </ToastProvider>
    </NavigationThemeProvider>
  );
}
