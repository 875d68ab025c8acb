import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { unusedName } from "@/core/zones/wording";
import type { ZoneSaving } from "@/hooks/zones/useZoneSave";
import { useZoneStore } from "@/store/zoneStore";
import { NameSheet } from "../NameSheet";

interface Props {
  saving: ZoneSaving;
  isDisabled: boolean;
}

export function SaveButton({ saving, isDisabled }: Props): ReactElement {
  const [name, setName] = useState("");
  const [suggestion] = useState(() => unusedName(useZoneStore.getState().zones));
  return (
    <>
      <Button
        label="Save zone"
        isBusy={saving.isSaving}
        isDisabled={isDisabled}
        onPress={saving.begin}
      />
      {saving.isNaming && (
        <NameSheet
          title="Name this zone"
          initialName={name}
          suggestion={suggestion}
          isSaving={saving.isSaving}
          error={saving.error}
          onType={setName}
          onSave={saving.saveAs}
          onClose={saving.stopNaming}
        />
      )}
    </>
  );
}
