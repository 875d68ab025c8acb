import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { FLOATING_SHADOW, LIGHT, PIN_RING, RADIUS } from "@/lib/theme";

const SIZE = 48;

/** It stands still on the screen while the map glides under it. A marker would jump at each fix. */
export const CarMarker = memo(function CarMarker({ centreY }: { centreY: number }): ReactElement {
  return (
    <View accessible aria-label="Your position" style={[styles.disc, { top: centreY - SIZE / 2 }]}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d="M24 11L34 34L24 29L14 34Z"
          fill={LIGHT.accent}
          stroke={LIGHT.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    position: "absolute",
    alignSelf: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: PIN_RING,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
