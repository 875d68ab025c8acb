import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/hooks/useColors";
import { RADIUS } from "@/lib/theme";
import { useSurfaceColor } from "./Card";
import { Touchable } from "./Touchable";

interface Props {
  isChosen: boolean;
  onChoose: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of a few options, of which one is chosen. */
export function ChoiceCard({ isChosen, onChoose, children, style }: Props): ReactElement {
  const colors = useColors();
  const surface = useSurfaceColor();
  const look = isChosen
    ? { backgroundColor: colors.card, borderColor: colors.accent }
    : { backgroundColor: surface, borderColor: surface };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.card, look, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderWidth: 2, borderRadius: RADIUS.card },
});
