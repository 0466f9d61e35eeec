import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";

export function PageTitle({
  name,
  nativeName,
}: {
  name: string;
  nativeName?: string | null;
}): ReactNode {
  return (
    <View>
      <Text variant="display" role="heading">
        {name}
      </Text>
      {nativeName ? (
        <Text
          color="textSecondary"
          style={{ textAlign: "left", lineHeight: 28 }}
        >
          {nativeName}
        </Text>
      ) : null}
    </View>
  );
}
