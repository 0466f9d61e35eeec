import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/ThemeProvider";
import {
  MIN_TOUCH_SIZE,
  maxContentWidth,
  radius,
  spacing,
} from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_DURATION_MS = 5000;
/** A toast with no action stays only long enough to be read, since it can cover controls. */
const READING_TIME_MS = { base: 1500, perCharacter: 60 };
/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 84;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  id: number;
  onDismiss: (id: number) => void;
}

const ToastContext = createContext<((toast: ToastContent) => void) | null>(
  null,
);

function Toast({ id, message, action, onDismiss }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const readingTimeMs =
    READING_TIME_MS.base + READING_TIME_MS.perCharacter * message.length;
  const durationMs = action
    ? MAX_DURATION_MS
    : Math.min(readingTimeMs, MAX_DURATION_MS);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timeout);
  }, [id, message, durationMs, onDismiss]);
  return (
    <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
      <Text color="textInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDismiss(id);
            action.onPress();
          }}
        >
          <Text variant="heading" color="textInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows toasts above every screen. Each has its own timer, of 5 s when it has an action. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const nextId = useRef(0);
  const [toasts, setToasts] = useState<(ToastContent & { id: number })[]>([]);
  const showToast = useCallback((content: ToastContent) => {
    const toast = { ...content, id: nextId.current++ };
    setToasts((current) => [...current, toast]);
  }, []);
  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);
  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toasts.map((toast) => (
          <Toast key={toast.id} {...toast} onDismiss={dismissToast} />
        ))}
      </View>
    </ToastContext>
  );
}

export function useToast(): (toast: ToastContent) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider above it");
  return showToast;
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: maxContentWidth.text - 2 * spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});
