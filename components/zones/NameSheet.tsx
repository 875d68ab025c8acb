import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_NAME_LENGTH, zoneNameSchema } from "@/core/zones/schemas";

interface FormProps {
  initialName: string;
  /** The name that an empty field stands for. */
  suggestion?: string;
  isSaving?: boolean;
  error?: Error | null;
  onType?: (name: string) => void;
  onSave: (name: string) => void;
}

interface Props extends FormProps {
  title: string;
  onClose: () => void;
}

export function NameSheet({ title, onClose, ...form }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} isEasilyDismissed={false}>
      <NameForm {...form} />
    </Sheet>
  );
}

// The text lives inside the sheet: props reach it a render late, and a field would drop letters.
function NameForm({
  initialName,
  suggestion = "",
  isSaving,
  error,
  onType,
  onSave,
}: FormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [wasTried, setTried] = useState(false);
  const checked = zoneNameSchema.safeParse(name.trim() || suggestion);
  const save = (): void => {
    setTried(true);
    if (checked.success && !isSaving) onSave(checked.data);
  };
  return (
    <>
      <TextField
        label="Name"
        hint={`${name.length}/${MAX_NAME_LENGTH}`}
        value={name}
        placeholder={suggestion}
        error={wasTried ? checked.error?.issues[0].message : null}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          onType?.(text);
        }}
        onSubmitEditing={save}
      />
      <ErrorBanner error={error} />
      <Button label="Save" isBusy={isSaving} onPress={save} />
    </>
  );
}
