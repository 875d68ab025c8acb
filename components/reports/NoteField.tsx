import type { ReactElement } from "react";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/core/api/reports";

interface Props {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: Props): ReactElement {
  return (
    <TextField
      label="Note (optional)"
      hint={`${note.length}/${MAX_NOTE_LENGTH}`}
      placeholder="What should other drivers know?"
      value={note}
      onChangeText={onChange}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
