import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { PlacePicker } from "@/components/reports/PlacePicker";
import { Button } from "@/components/ui/Button";
import { goBack, Screen } from "@/components/ui/Screen";
import { changeDraft, useReportSheetStore } from "@/store/reportSheetStore";

export default function ReportPlaceScreen(): ReactElement {
  const draft = useReportSheetStore((sheets) => sheets.draft);
  const [at, setAt] = useState(draft?.at ?? null);
  if (!draft?.type) return <Redirect href="/" />;

  const confirm = (): void => {
    if (at !== draft.at) changeDraft({ at, isMapPick: true });
    goBack();
  };
  return (
    <Screen
      title="Where is it?"
      scrolls={false}
      footer={<Button label="Use this place" isDisabled={!at} onPress={confirm} />}
    >
      <PlacePicker type={draft.type} at={at} onPick={setAt} />
    </Screen>
  );
}
