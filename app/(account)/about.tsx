import type { ReactElement } from "react";
import { AppIdentity } from "@/components/about/AppIdentity";
import { Prose } from "@/components/about/Prose";
import { CREDITS, RISK_LIMITS, RISK_METHOD, STORED_DATA } from "@/components/about/topics";
import { RiskLegend } from "@/components/risk/RiskLegend";
import { Screen } from "@/components/ui/Screen";

export default function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <AppIdentity />
      <Prose {...RISK_METHOD} />
      <RiskLegend />
      <Prose {...RISK_LIMITS} />
      <Prose {...STORED_DATA} />
      <Prose {...CREDITS} />
    </Screen>
  );
}
