import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ZoneShape } from "@/core/zones/schemas";
import { describeSize } from "@/core/zones/wording";
import type { Message } from "@/lib/message";
import { GUTTER, TYPE } from "@/lib/theme";

interface Props {
  name: string;
  /** Null when there is nothing to measure. */
  shape: ZoneShape | null;
  status: Message;
  children: ReactNode;
}

export function EditorPanel({ name, shape, status, children }: Props): ReactElement {
  const { icon, tone, title } = status;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.fills}>
          {name}
        </Text>
        {shape && <Text variant="captionStrong">{describeSize(shape)}</Text>}
      </View>
      <View style={[styles.row, styles.status]}>
        <Icon name={icon} ink={tone} />
        <Text
          variant={tone === "muted" ? "caption" : "captionStrong"}
          ink={tone}
          style={styles.fills}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  fills: { flex: 1 },
  // Room for two lines, so that a new message doesn't resize the map under a finger.
  status: { minHeight: 2 * TYPE.caption.lineHeight },
});
