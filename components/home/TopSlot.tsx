import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import type { Message } from "@/lib/message";
import { GUTTER } from "@/lib/theme";

interface Props {
  top: number;
  message: Message | null;
  children: ReactNode;
}

/** The card at the top of the map, with the most urgent banner under it. */
export function TopSlot({ top, message, children }: Props): ReactElement {
  return (
    <View style={[styles.slot, { top }]}>
      {children}
      {message && <Banner {...message} isFloating />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute", left: GUTTER, right: GUTTER, gap: 8 },
});
