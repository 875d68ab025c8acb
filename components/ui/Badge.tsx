import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import { RADIUS, tint, type Tone } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "accent" }: Props): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant="captionStrong" ink={tone === "muted" ? "text" : tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
