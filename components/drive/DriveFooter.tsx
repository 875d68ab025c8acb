import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OnSheetContext } from "@/components/ui/Card";
import { useSheetLook } from "@/components/ui/sheetLook";
import { GUTTER, RADIUS } from "@/lib/theme";

/** The map runs on under the footer's rounded corners. */
export const FOOTER_OVERLAP = RADIUS.sheet;

export function DriveFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return (
    <View style={[useSheetLook().backgroundStyle, styles.footer, { paddingBottom }]}>
      <OnSheetContext value>{children}</OnSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -FOOTER_OVERLAP, paddingTop: 12, paddingHorizontal: GUTTER },
});
