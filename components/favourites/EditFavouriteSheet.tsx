import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_FAVOURITE_NAME_LENGTH, type Favourite } from "@/core/places/favourites";
import { useFavouriteActions } from "@/hooks/useFavouriteActions";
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
      <Section>
        {!isFirst && (
          <Row
            icon="arrow-up"
            label="Move to top"
            onPress={() => move(favourite.id, 0).then(saveAndClose)}
          />
        )}
        <Row icon="trash-outline" label="Delete favourite" isDestructive onPress={removeAndClose} />
      </Section>
      <Button label="Save" isBusy={isSaving} isDisabled={name === ""} onPress={saveAndClose} />
    </Sheet>
  );
}
