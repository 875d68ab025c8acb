import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { METRO } from "@/core/metro/metro";
import { LEVELS } from "@/core/risk/levels";
import { useRiskStore } from "@/store/riskStore";
import { LevelMark } from "./LevelMark";
import { describeRank, LEVEL_WORDS } from "./levelWords";

export function RiskLegend(): ReactElement {
  const period = useRiskStore(({ zones }) => zones.at(0)?.period);
  const source = period ? `${METRO.credits.crime}, ${period}` : METRO.credits.crime;
  return (
    <Section
      title="Precincts by reported crime per km²"
      footnote={`${source}. Crime also happens where there is no colour.`}
    >
      {LEVELS.map((level) => (
        <Row
          key={level}
          leading={<LevelMark level={level} />}
          label={LEVEL_WORDS[level].name}
          value={describeRank(level)}
        />
      ))}
    </Section>
  );
}
