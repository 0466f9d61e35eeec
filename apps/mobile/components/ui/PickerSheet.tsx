import type { ReactElement, ReactNode } from "react";
import { FlatList, Modal, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import {
  SafeAreaProvider,
  SafeAreaView,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useTheme } from "@/theme/ThemeProvider";
import { maxContentWidth, spacing } from "@/theme/tokens";
import { Divider } from "./Divider";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  title: string;
  isOpen: boolean;
  options: readonly PickerOption<Value>[];
  selectedValue: Value | null;
  /** Stays above the options, as a search field does. */
  header?: ReactNode;
  emptyState?: ReactElement;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** A sheet in which one option is chosen from a list. */
export function PickerSheet<Value extends string | null>({
  title,
  isOpen,
  options,
  selectedValue,
  header,
  emptyState,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const renderOption = ({
    value,
    ...row
  }: PickerOption<Value>): ReactElement => {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        {...row}
        hasChevron={false}
        trailing={isSelected && <Icon name="checkmark" color="accent" />}
        trailingLabel={isSelected ? "selected" : undefined}
        onPress={() => {
          onSelect(value);
          onClose();
        }}
      />
    );
  };
  return (
    <Modal
      visible={isOpen}
      presentationStyle="pageSheet"
      animationType={isMotionReduced ? "none" : "slide"}
      supportedOrientations={["portrait", "landscape"]}
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {/* A modal has insets of its own: it fills the screen on Android, and not on iOS. */}
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SafeAreaView edges={["top", "left", "right"]} style={styles.sheet}>
          <View style={styles.titleRow}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {header && <View style={styles.header}>{header}</View>}
          <Divider />
          <FlatList
            data={options}
            extraData={selectedValue}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.options,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    width: "100%",
    maxWidth: maxContentWidth.text,
    alignSelf: "center",
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  options: { paddingHorizontal: spacing.xs },
});
