import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextField } from "@/components/ui/TextField";
import type { Place } from "@/core/places/types";
import { GUTTER } from "@/lib/theme";
import { PlaceResults } from "./PlaceResults";
import { QUERY_INPUT } from "./queryInput";

/** A search field over its results, for a Screen with `scrolls={false}`. */
export function PlacePicker({ onPick }: { onPick: (place: Place) => void }): ReactElement {
  const [typed, setTyped] = useState("");
  return (
    <>
      <View style={styles.field}>
        <TextField
          {...QUERY_INPUT}
          label="Place, suburb or street"
          value={typed}
          onChangeText={setTyped}
          autoFocus
        />
      </View>
      <PlaceResults typed={typed} onPick={onPick} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
