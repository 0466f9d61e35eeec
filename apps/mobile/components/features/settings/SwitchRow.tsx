import type { ReactNode } from "react";
import { Switch } from "react-native";
import { type IconName, IconTile, ListRow } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";
import { palettes } from "@/theme/tokens";

interface SwitchRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          thumbColor={palettes.light.surface}
          trackColor={{ false: colors.gridLine, true: colors.success }}
        />
      }
    />
  );
}
