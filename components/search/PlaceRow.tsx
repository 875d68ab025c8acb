import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { distanceM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { matchedLetters } from "@/core/places/matchedLetters";
import type { Place } from "@/core/places/types";
import { formatDistance } from "@/core/wording";
import type { IconName } from "@/lib/message";
import { FONTS, type Tone } from "@/lib/theme";

interface Props {
  place: Place;
  icon: IconName;
  tone?: Tone;
  /** Its letters are bold in the name. */
  query?: string;
  /** Where to measure the distance from. */
  near?: LngLat;
  /** For the name and the address each. */
  maxLines?: number;
  onPress: () => void;
  /** Buttons at the row's end. */
  children?: ReactNode;
}

export function PlaceRow({
  place,
  icon,
  tone,
  query = "",
  near,
  maxLines = 2,
  onPress,
  children,
}: Props): ReactElement {
  const details = [near && formatDistance(distanceM(near, place.at)), place.address].filter(
    Boolean,
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[place.name, ...details].join(", ")}
        onPress={() => onPress()}
        style={styles.main}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text numberOfLines={maxLines}>
            {matchedLetters(place.name, query).map(({ text, isMatched }, i) =>
              isMatched ? (
                <Text key={i} style={styles.matched}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          <Text variant="caption" ink="muted" numberOfLines={maxLines}>
            {details.join(" · ")}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingRight: 4 },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  words: { flex: 1, paddingRight: 4 },
  matched: { fontFamily: FONTS.bold },
});
