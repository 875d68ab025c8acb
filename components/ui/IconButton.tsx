import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import type { Action, IconName } from "@/lib/message";
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from "@/lib/theme";
import { Icon } from "./Icon";
import type { Ink } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends Action {
  icon: IconName;
  /** "floating" is the round button that sits on a map. */
  kind?: "plain" | "filled" | "floating";
  ink?: Ink;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  kind = "plain",
  ink = "text",
  isDisabled,
}: Props): ReactElement {
  const colors = useColors();
  const backgrounds = { plain: "transparent", filled: colors.fill, floating: colors.card };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centred, styles.target]}
    >
      <View style={[styles.centred, styles[kind], { backgroundColor: backgrounds[kind] }]}>
        <Icon name={icon} ink={ink} size={kind === "filled" ? 18 : 24} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  plain: {},
  filled: { width: 32, height: 32 },
  floating: { width: 52, height: 52, boxShadow: FLOATING_SHADOW },
});
