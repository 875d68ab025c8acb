import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DARK, FLOATING_SHADOW, GUTTER, RADIUS, TOUCH_TARGET } from "@/lib/theme";
import { hideToast, useToastStore } from "@/store/toastStore";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHOWN_MS = 6000;
const ABOVE_TAB_BAR = 76;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = (): void => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <View role="status" style={[styles.toast, { bottom }]}>
      <Text style={styles.text}>{toast.text}</Text>
      <Touchable onPress={act} style={styles.action}>
        <Text variant="label" style={styles.actionLabel}>
          {toast.action?.label ?? "OK"}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.list,
    borderWidth: 1,
    borderColor: DARK.outline,
    backgroundColor: DARK.fill,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingLeft: GUTTER, paddingVertical: 14, color: DARK.text },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: GUTTER },
  actionLabel: { color: DARK.accent },
});
