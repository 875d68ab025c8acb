import { useState, type ReactElement } from "react";
import { TypeGrid } from "@/components/reports/TypeGrid";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import type { LngLat } from "@/core/geo/types";
import { carPose } from "@/core/guidance/pose";
import type { ReportType } from "@/core/reports/types";
import { useQuickReport } from "@/hooks/reports/useQuickReport";
import { activeDrive } from "@/store/driveStore";
import { showToast } from "@/store/toastStore";

/** Two taps. The first marks the place, since the car has moved on by the second. */
export function QuickReportButton(): ReactElement {
  const report = useQuickReport();
  const [markedAt, mark] = useState<LngLat>();

  const markHere = (): void => {
    const guidance = activeDrive()?.guidance;
    if (guidance?.hasSignal) mark(carPose(guidance).at);
    else showToast("A report needs your position. Try again when GPS is back.");
  };

  const send = (type: ReportType): void => {
    mark(undefined);
    report(type, markedAt);
  };

  return (
    <>
      <IconButton kind="floating" icon="warning" ink="warning" label="Report" onPress={markHere} />
      {markedAt && (
        <Sheet
          title="What did you pass?"
          subtitle="One tap sends it"
          isOverMap
          onClose={() => mark(undefined)}
        >
          <TypeGrid chosen={null} onChoose={send} />
        </Sheet>
      )}
    </>
  );
}
