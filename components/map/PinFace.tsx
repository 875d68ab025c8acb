import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import { FONTS, LIGHT, PIN_RING, RADIUS, TOUCH_TARGET, type Tone } from "@/lib/theme";

interface Props {
  icon: IconName;
  tone: Tone;
  badge?: string;
}

export function PinFace({ icon, tone, badge }: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <View collapsable={false} style={[styles.centred, styles.target]}>
      <View style={[styles.centred, styles.disc, { backgroundColor: color }]}>
        <Icon name={icon} size={16} ink="onTone" />
      </View>
      {badge !== undefined && (
        <View style={[styles.centred, styles.badge, { borderColor: color }]}>
          <Text variant="small" allowFontScaling={false} style={styles.count}>
            {badge}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: PIN_RING,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.3)",
  },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    backgroundColor: PIN_RING,
  },
  count: { fontFamily: FONTS.heavy, fontSize: 10, color: LIGHT.text },
});
