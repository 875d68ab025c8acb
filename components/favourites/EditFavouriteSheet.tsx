import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_FAVOURITE_NAME_LENGTH, type Favourite } from "@/core/places/favourites";
import { useFavouriteActions } from "@/hooks/favourites/useFavouriteActions";
import { useFavouriteStore } from "@/store/favouriteStore";

interface Props {
  favourite: Favourite;
  onClose: () => void;
}

export function EditFavouriteSheet({ favourite, onClose }: Props): ReactElement {
  const { rename, move, remove } = useFavouriteActions();
  const isFirst = useFavouriteStore(({ favourites }) => favourites[0]?.id === favourite.id);
  const [typed, setTyped] = useState(favourite.name);
  const [isSaving, setSaving] = useState(false);
  const name = typed.trim();
  const isRenamed = name !== favourite.name;

  async function saveAndClose(): Promise<void> {
    if (name === "") return;
    setSaving(true);
    if (!isRenamed || (await rename(favourite.id, name))) onClose();
    setSaving(false);
  }

  function moveToTop(): void {
    void move(favourite.id, 0);
    if (!isRenamed) onClose();
  }

  function removeAndClose(): void {
    onClose();
    void remove(favourite);
  }

  return (
    <Sheet
      title="Edit favourite"
      subtitle={favourite.address}
      onClose={onClose}
      isEasilyDismissed={!isRenamed}
    >
      <TextField
        label="Name"
        hint={`${typed.length}/${MAX_FAVOURITE_NAME_LENGTH}`}
        error={name === "" ? "Give this place a name." : null}
        value={typed}
        maxLength={MAX_FAVOURITE_NAME_LENGTH}
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={saveAndClose}
      />
      <Button label="Save" isBusy={isSaving} isDisabled={name === ""} onPress={saveAndClose} />
      <View style={styles.actions}>
        {!isFirst && (
          <Button
            label="Move to top"
            icon="arrow-up"
            kind="plain"
            size="small"
            onPress={moveToTop}
          />
        )}
        <Button
          label="Delete"
          icon="trash-outline"
          kind="plain"
          size="small"
          tone="danger"
          onPress={removeAndClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
