import type { ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { METRO } from "@/core/metro/metro";
import type { RiskZone } from "@/core/risk/types";
import { LevelMark } from "./LevelMark";
import { describeRank, LEVEL_WORDS } from "./levelWords";

interface Props {
  zone: RiskZone;
  onClose: () => void;
}

export function RiskZoneSheet({ zone, onClose }: Props): ReactElement {
  const { name, routing } = LEVEL_WORDS[zone.level];
  return (
    <Sheet
      isOverMap
      title={zone.stationArea}
      subtitle={`Police precinct · Level ${zone.level}, ${name.toLowerCase()}`}
      leading={<LevelMark level={zone.level} size="large" />}
      onClose={onClose}
    >
      <Banner icon="navigate" tone="accent" title={routing} />
      <Section footnote="A level describes a whole precinct over a year, not any one street or hour.">
        <Row
          icon="stats-chart-outline"
          label={`${Math.round(zone.score)} reported crimes per km²`}
          detail={`${describeRank(zone.level)} of ${METRO.name}'s precincts`}
        />
        <Row icon="calendar-outline" label={zone.period} detail={METRO.credits.crime} />
      </Section>
    </Sheet>
  );
}
