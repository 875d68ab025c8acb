import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { MAX_FILE_MB } from "@/core/crime/fileLimit";
import { METRO } from "@/core/metro/metro";
import { useRiskStore } from "@/store/riskStore";

export function ImportIntro(): ReactElement {
  const zones = useRiskStore((risk) => risk.zones);
  return (
    <>
      {zones.length > 0 && (
        <Section title="In use now">
          <Row
            leading={<IconTile icon="shield-half" shape="tile" />}
            label={zones[0].period}
            detail={`${zones.length} precincts have a risk level`}
          />
        </Section>
      )}
      <Section title="A new file needs" footnote="Nothing changes until you confirm the preview.">
        <Row
          icon="business-outline"
          label={`Every ${METRO.name} station`}
          detail="With its contact and property crimes"
        />
        <Row
          icon="calendar-outline"
          label="At least 12 months"
          detail="By month, quarter or year"
        />
        <Row
          icon="document-text-outline"
          label={`CSV, up to ${MAX_FILE_MB} MB`}
          detail="Subtotals and other provinces can stay"
        />
      </Section>
    </>
  );
}
