import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/hooks/useColors";
import type { Action, IconName } from "@/lib/message";
import { RADIUS, TOUCH_TARGET, withOpacity, type Tone } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends Action {
  icon?: IconName;
  kind?: "filled" | "tinted" | "plain";
  tone?: Tone;
  size?: "large" | "small";
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  kind = "filled",
  tone = "accent",
  size = "large",
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const ink = kind === "filled" ? "onTone" : tone;
  const color = colors[tone];
  const looks = {
    filled: { backgroundColor: color },
    tinted: {
      backgroundColor: withOpacity(color, 0.05),
      borderWidth: 1,
      borderColor: withOpacity(color, 0.35),
    },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], looks[kind], style]}
    >
      {isBusy && <ActivityIndicator color={colors[ink]} />}
      {icon && !isBusy && <Icon name={icon} ink={ink} size={size === "large" ? 20 : 18} />}
      <Text variant={size === "large" ? "button" : "label"} ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  large: { minHeight: 56, paddingHorizontal: 16, borderRadius: RADIUS.control },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: RADIUS.list },
  label: { flexShrink: 1, textAlign: "center" },
});
