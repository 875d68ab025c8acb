import type { ReactElement } from "react";
import { RiskLegend } from "@/components/risk/RiskLegend";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { ToggleRow } from "@/components/ui/Toggle";
import { setPreference, usePreferencesStore } from "@/store/preferencesStore";

const LAYERS = [
  { name: "showsRiskZones", label: "Risk zones", icon: "shield-half-outline" },
  { name: "showsOwnZones", label: "My avoid zones", icon: "shapes-outline" },
  { name: "showsReports", label: "Drivers' reports", icon: "warning-outline" },
  { name: "showsTraffic", label: "Traffic", icon: "car-outline" },
] as const;

export function LayersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const preferences = usePreferencesStore();
  return (
    <Sheet
      title="Map layers"
      subtitle="Hiding a layer doesn't change your routes"
      onClose={onClose}
    >
      <Section>
        {LAYERS.map(({ name, label, icon }) => (
          <ToggleRow
            key={name}
            label={label}
            icon={icon}
            isOn={preferences[name]}
            onChange={(isOn) => setPreference(name, isOn)}
          />
        ))}
      </Section>
      <RiskLegend />
    </Sheet>
  );
}
