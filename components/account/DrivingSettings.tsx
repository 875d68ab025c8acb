import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { ToggleRow } from "@/components/ui/Toggle";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { useSettings } from "@/hooks/account/useSettings";

export function DrivingSettings(): ReactElement {
  const { settings, change } = useSettings();
  const { requirePremium } = useGate();
  const isPremium = useAccount().membership === "premium";
  return (
    <Section
      title="Driving"
      footnote="Your speed on main roads feeds live traffic. It is stored without your identity, and never from a trip's first or last 500 m."
    >
      <ToggleRow
        icon="volume-high-outline"
        label="Voice guidance"
        detail={isPremium ? undefined : "Needs Premium"}
        isOn={isPremium && settings.voiceOn}
        onChange={(voiceOn) => requirePremium("voice", () => change({ voiceOn }))}
      />
      <Row icon="resize-outline" label="Units" value="Metric (km)" />
      <ToggleRow
        icon="speedometer-outline"
        label="Share my speeds"
        isOn={settings.shareSpeeds}
        onChange={(shareSpeeds) => change({ shareSpeeds })}
      />
    </Section>
  );
}
