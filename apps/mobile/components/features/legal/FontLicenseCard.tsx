import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

interface FontLicenseCardProps {
  fontName: string;
  licenseName: string;
  copyrightNotices: string[];
  paragraphs: string[];
}

export function FontLicenseCard({
  fontName,
  licenseName,
  copyrightNotices,
  paragraphs,
}: FontLicenseCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        label={`${fontName}, ${licenseName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.names}>
          <Text variant="heading">{fontName}</Text>
          <Text variant="secondary" color="textSecondary">
            {licenseName}
          </Text>
        </View>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color="textMuted"
        />
      </Touchable>
      <Text variant="caption" color="textSecondary">
        {copyrightNotices.join("\n")}
      </Text>
      {isExpanded && <Text variant="caption">{paragraphs.join("\n\n")}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  names: { flex: 1 },
});
