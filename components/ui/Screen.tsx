import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/useColors";
import { GUTTER, TOUCH_TARGET } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  /** "pushed" has a back button, "tab" a large title, and "bare" no header. */
  kind?: "pushed" | "tab" | "bare";
  title?: string;
  headerAction?: ReactNode;
  onBack?: () => void;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, which then gets no padding. */
  scrolls?: boolean;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen({
  kind = "pushed",
  title,
  headerAction,
  onBack = goBack,
  footer,
  scrolls = true,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // The share bar pushes a screen down, which the keyboard avoider can't see for itself.
  const [gapAbove, setGapAbove] = useState(0);
  const appHeight = useSafeAreaFrame().height;
  const frame = {
    backgroundColor: useColors().page,
    paddingTop: insets.top,
    paddingBottom: kind === "tab" ? 0 : insets.bottom,
  };
  return (
    <View
      style={[styles.fill, frame]}
      onLayout={({ nativeEvent }) => setGapAbove(appHeight - nativeEvent.layout.height)}
    >
      {kind === "pushed" && (
        <View style={styles.header}>
          <IconButton label="Back" icon="chevron-back" onPress={onBack} />
          <Text role="heading" variant="subheading" isCentred style={styles.fill}>
            {title}
          </Text>
          <View style={styles.action}>{headerAction}</View>
        </View>
      )}
      {kind === "tab" && (
        <View style={[styles.header, styles.tabHeader]}>
          <Text role="heading" variant="display" style={styles.fill}>
            {title}
          </Text>
          {headerAction}
        </View>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={kind === "tab" ? 0 : gapAbove}
        style={styles.fill}
      >
        {scrolls ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: 8 },
  tabHeader: { paddingLeft: GUTTER, marginTop: 12 },
  action: { minWidth: TOUCH_TARGET },
  content: { flexGrow: 1, gap: 20, padding: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
