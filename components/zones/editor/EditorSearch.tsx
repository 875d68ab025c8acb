import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PlacePicker } from "@/components/search/PlacePicker";
import { Screen } from "@/components/ui/Screen";
import type { Place } from "@/core/places/types";

interface Props {
  onPick: (place: Place) => void;
  onClose: () => void;
}

/** Covers the editor. Going back closes the search and no more. */
export function EditorSearch({ onPick, onClose }: Props): ReactElement {
  usePreventRemove(true, onClose);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen title="Find a place" scrolls={false}>
        <PlacePicker onPick={onPick} />
      </Screen>
    </View>
  );
}
