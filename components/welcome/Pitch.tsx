import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import { RADIUS, tint } from "@/lib/theme";

export interface PitchProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** A large haloed icon over a headline and a sentence. */
export function Pitch({ icon, title, detail }: PitchProps): ReactElement {
  const { accent } = useColors();
  const unit = Math.round(useWindowDimensions().height / 40);
  const ring = [styles.ring, { padding: unit, backgroundColor: tint(accent) }];
  return (
    <View style={styles.pitch}>
      <View style={[ring, { marginBottom: unit }]}>
        <View style={ring}>
          <View style={[ring, { backgroundColor: accent }]}>
            <View style={[styles.square, { width: 3 * unit }]}>
              <Icon name={icon} size={2.4 * unit} ink="onTone" />
            </View>
          </View>
        </View>
      </View>
      <Text role="heading" variant="display" isCentred>
        {title}
      </Text>
      <Text ink="muted" isCentred>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 8,
  },
  ring: { borderRadius: RADIUS.pill },
  square: { aspectRatio: 1, alignItems: "center", justifyContent: "center" },
});
