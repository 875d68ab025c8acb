import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { METRO } from "@/core/metro/metro";
import { useColors } from "@/hooks/useColors";
import { GUTTER } from "@/lib/theme";
import { Pitch, type PitchProps } from "./Pitch";

const SLIDES: PitchProps[] = [
  {
    icon: "shield-half",
    title: "Take the way round",
    detail: `Routes across ${METRO.name} that steer around the police precincts with the most reported crime.`,
  },
  {
    icon: "people",
    title: "Know what's ahead",
    detail:
      "Drivers report incidents, closures and potholes, and your route takes them into account.",
  },
  {
    icon: "shapes",
    title: "Draw your own line",
    detail: "With Premium, mark any area that you'd rather stay out of, and Ompad plans around it.",
  },
];

export function Slides(): ReactElement {
  const { accent, outline } = useColors();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);
  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((slide) => (
          <ScrollView key={slide.title} style={{ width }} contentContainerStyle={styles.slide}>
            <Pitch {...slide} />
          </ScrollView>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        {SLIDES.map(({ title }, index) => (
          <View
            key={title}
            style={[
              styles.dot,
              index === shown
                ? { width: 28, backgroundColor: accent }
                : { backgroundColor: outline },
            ]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, paddingHorizontal: GUTTER },
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, paddingVertical: 16 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
