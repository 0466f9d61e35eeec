import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: "index", title: "Reference", icon: "book" },
  { name: "practice", title: "Practice", icon: "brush" },
  { name: "coach", title: "Coach", icon: "chatbubble-ellipses" },
  { name: "journal", title: "Journal", icon: "journal" },
] as const;

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "textPrimary" : "textMuted"}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                color={focused ? "textPrimary" : "textMuted"}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
