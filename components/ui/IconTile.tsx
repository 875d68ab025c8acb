import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import { tint, type Tone } from "@/lib/theme";
import { Icon } from "./Icon";

const SHAPES = {
  disc: { side: 36, borderRadius: 18 },
  tile: { side: 44, borderRadius: 13 },
  halo: { side: 72, borderRadius: 36 },
};

interface Props {
  icon: IconName;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, tone = "accent", shape = "disc" }: Props): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  const { side, borderRadius } = SHAPES[shape];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={side / 2} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
