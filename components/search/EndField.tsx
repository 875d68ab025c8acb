import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { MAX_TEXT_SCALE } from "@/components/ui/Text";
import { YOUR_LOCATION, type TripDraft, type TripField } from "@/hooks/search/useTripDraft";
import { useColors } from "@/hooks/useColors";
import { FONTS } from "@/lib/theme";
import { QUERY_INPUT } from "./queryInput";

const WORDING = {
  from: { label: "From", prompt: "Choose a start" },
  to: { label: "To", prompt: "Where to?" },
};

export function EndField({ field, draft }: { field: TripField; draft: TripDraft }): ReactElement {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const isActive = draft.field === field;
  const typed = isActive ? draft.typed : null;
  const text = typed ?? draft.ends[field]?.name ?? "";
  const isOwnPosition = field === "from" && !isActive && draft.hasPosition;

  useEffect(() => {
    if (isActive) input.current?.focus();
  }, [isActive]);

  const clear = (): void => {
    draft.type("");
    input.current?.focus();
  };

  return (
    <View style={styles.field}>
      <TextInput
        {...QUERY_INPUT}
        ref={input}
        aria-label={WORDING[field].label}
        value={text}
        placeholder={isOwnPosition ? YOUR_LOCATION : WORDING[field].prompt}
        placeholderTextColor={isOwnPosition ? colors.accent : colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoFocus={isActive}
        // Android selects at the next layout, which in an empty field would catch the first letter.
        selectTextOnFocus={typed === null && text !== ""}
        onFocus={() => draft.focus(field)}
        onChangeText={draft.type}
        style={[styles.input, { color: colors.text }]}
      />
      {isActive && text !== "" && (
        <IconButton label="Clear" icon="close-circle" ink="muted" onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
});
