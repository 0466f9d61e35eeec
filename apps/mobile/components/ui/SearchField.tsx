import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { Icon } from "./Icon";
import { TextField } from "./TextField";
import { Touchable } from "./Touchable";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={19} color="textMuted" />}
      trailing={
        value !== "" && (
          <Touchable
            label="Clear search"
            onPress={() => onChangeText("")}
            style={styles.clear}
          >
            <Icon name="close-circle" size={19} color="textMuted" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
