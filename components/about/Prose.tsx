import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { GUTTER } from "@/lib/theme";

export interface Topic {
  title: string;
  points: { heading: string; text: string }[];
}

export function Prose({ title, points }: Topic): ReactElement {
  return (
    <Section title={title}>
      {points.map(({ heading, text }) => (
        <View key={heading} accessible style={styles.point}>
          <Text variant="label">{heading}</Text>
          <Text ink="muted">{text}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  point: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
