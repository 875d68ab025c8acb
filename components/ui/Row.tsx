import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/lib/message";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Drawn in place of the icon. */
  leading?: ReactNode;
  value?: string;
  /** Drawn in place of the chevron, and tapped apart from the row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  detail,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} ink={isDestructive ? "danger" : "accent"} />)}
      <View style={styles.words}>
        <Text ink={isDestructive ? "danger" : "text"}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" ink="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text ink="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={16} ink="muted" />}
    </>
  );
  return (
    <View style={[styles.line, styles.row]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.line, styles.main]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.line, styles.main]}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  row: { paddingHorizontal: 16 },
  main: { flex: 1, minHeight: 52, paddingVertical: 10 },
  words: { flex: 1 },
  value: { maxWidth: "60%", textAlign: "right" },
});
