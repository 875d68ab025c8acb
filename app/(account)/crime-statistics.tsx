import type { ReactElement } from "react";
import { ImportSteps } from "@/components/crimeImport/ImportSteps";
import { ModeratorsOnly } from "@/components/moderation/ModeratorsOnly";

export default function CrimeStatisticsScreen(): ReactElement {
  return (
    <ModeratorsOnly>
      <ImportSteps />
    </ModeratorsOnly>
  );
}
