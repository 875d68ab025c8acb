import { createContext, useContext, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "@/hooks/useColors";
import { FLOATING_SHADOW, RADIUS } from "@/lib/theme";

/** True inside a sheet, whose own colour is the card's. */
export const OnSheetContext = createContext(false);

/** The colour that stands out from whatever the caller lies on. */
export function useSurfaceColor(): string {
  const colors = useColors();
  return useContext(OnSheetContext) ? colors.inset : colors.card;
}

interface Props extends ViewProps {
  /** For a card that sits on a map. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...rest }: Props): ReactElement {
  const backgroundColor = useSurfaceColor();
  return (
    <View
      style={[isFloating ? styles.floating : styles.flat, { backgroundColor }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  flat: { borderRadius: RADIUS.list },
  floating: { borderRadius: RADIUS.control, boxShadow: FLOATING_SHADOW },
});
