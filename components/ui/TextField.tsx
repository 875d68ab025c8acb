import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useColors } from "@/hooks/useColors";
import { FONTS } from "@/lib/theme";
import { Card, OnSheetContext } from "./Card";
import { MAX_TEXT_SCALE, Text } from "./Text";

interface Props extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  /** Shown opposite the label, such as a count of characters. */
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, trailing, ...input }: Props): ReactElement {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const isOnSheet = useContext(OnSheetContext);
  // A sheet gets its parent's props a render late, which would undo and redo each letter typed.
  const [keepsOwnText] = useState({ value: undefined, defaultValue: input.value });
  // A sheet moves clear of the keyboard only for its own kind of input.
  const Input = isOnSheet ? BottomSheetTextInput : TextInput;
  const restingBorder = isFocused ? colors.accent : colors.outline;
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" ink="muted">
          {hint}
        </Text>
      </View>
      <Card style={[styles.box, { borderColor: error ? colors.danger : restingBorder }]}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }]}
          {...input}
          {...(isOnSheet && keepsOwnText)}
        />
        {trailing}
      </Card>
      {Boolean(error) && (
        <Text role="alert" variant="caption" ink="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: "row", justifyContent: "space-between" },
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 80, paddingVertical: 12, textAlignVertical: "top" },
});
