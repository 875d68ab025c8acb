import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { stopSharing } from "@/hooks/sharing/useShareActions";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatClock } from "@/lib/format";
import { GUTTER, TOUCH_TARGET } from "@/lib/theme";
import type { ActiveShare } from "@/store/shareStore";
import { ShareSheet } from "./ShareSheet";

export function ShareBar({ share }: { share: ActiveShare }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isOnline = useIsOnline();
  const colors = useColors();
  const look = {
    paddingTop: useSafeAreaInsets().top,
    backgroundColor: colors.card,
    borderColor: colors.outline,
  };
  return (
    <View style={[styles.bar, look]}>
      <Touchable onPress={() => setOpen(true)} style={styles.status}>
        <Icon name={isOnline ? "radio" : "pause-circle"} ink={isOnline ? "success" : "warning"} />
        <Text variant="captionStrong" style={styles.words}>
          {isOnline ? `Sharing location ${describeEnd(share)}` : "Sharing paused: no connection"}
        </Text>
      </Touchable>
      <Button label="Stop" kind="plain" tone="danger" size="small" onPress={stopSharing} />
      {isOpen && <ShareSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

function describeEnd({ duration, expiresAt, hasArrived }: ActiveShare): string {
  const isOpenEnded = duration === "untilArrival" && !hasArrived;
  return isOpenEnded ? "until you arrive" : `until ${formatClock(expiresAt)}`;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
