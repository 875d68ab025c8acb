import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/hooks/useColors";
import { RADIUS, TOUCH_TARGET } from "@/lib/theme";
import { Card } from "./Card";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Option> {
  options: readonly Option[];
  chosen: Option;
  onChoose: (option: Option) => void;
}

export function Segmented<Option extends string>({
  options,
  chosen,
  onChoose,
}: Props<Option>): ReactElement {
  const { accent } = useColors();
  return (
    <Card role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.segment, option === chosen && { backgroundColor: accent }]}
        >
          <Text variant="label" ink={option === chosen ? "onTone" : "muted"}>
            {option}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 2 },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.list - 2,
  },
});
