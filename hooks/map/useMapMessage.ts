import { COVERAGE_MESSAGE, isCovered } from "@/core/metro/coverage";
import { useResumeDriveMessage } from "@/hooks/drive/useResumeDriveMessage";
import { useConnectionMessage } from "@/hooks/offline/useConnectionMessage";
import { useRiskZonesMessage } from "@/hooks/risk/useRiskZonesMessage";
import type { Message } from "@/lib/message";
import { useMetroStore } from "@/store/metroStore";
import { usePositionStore } from "@/store/positionStore";

const OUTSIDE_COVERAGE: Message = {
  icon: "earth",
  tone: "warning",
  title: "You're outside the covered area",
  detail: COVERAGE_MESSAGE,
};

/** The most urgent thing to say in the map's one banner slot. */
export function useMapMessage(): Message | null {
  const resumeDrive = useResumeDriveMessage();
  const connection = useConnectionMessage();
  const riskZones = useRiskZonesMessage();
  const coverage = useIsOutsideCoverage() ? OUTSIDE_COVERAGE : null;
  return resumeDrive ?? connection ?? riskZones ?? coverage;
}

function useIsOutsideCoverage(): boolean {
  const coverage = useMetroStore((metro) => metro.manifest?.coverage);
  return usePositionStore(({ fix }) => Boolean(coverage && fix && !isCovered(coverage, fix.at)));
}
