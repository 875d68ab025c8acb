import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { ToggleRow } from "@/components/ui/Toggle";
import type { Plan } from "@/core/routing/types";
import { formatDistance } from "@/core/wording";
import { formatDuration } from "@/lib/format";
import { setPreference, usePreferencesStore } from "@/store/preferencesStore";

export function FreewaySwitch({ offer }: { offer: Plan["freewayOffer"] }): ReactElement | null {
  const isOn = usePreferencesStore((preferences) => preferences.stayOnFreeways);
  if (!offer && !isOn) return null;
  const detail = offer
    ? `Saves ${formatDuration(offer.savedS)}, with ${formatDistance(offer.highRiskM)} of freeway in high-risk zones`
    : "Freeways may run through high-risk zones";
  return (
    <Card>
      <ToggleRow
        label="Stay on freeways"
        detail={detail}
        isOn={isOn}
        onChange={(stays) => setPreference("stayOnFreeways", stays)}
      />
    </Card>
  );
}
