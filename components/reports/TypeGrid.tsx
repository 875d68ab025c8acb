import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { Text } from "@/components/ui/Text";
import { REPORT_TYPES, type ReportType } from "@/core/reports/types";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { TypeTile } from "./TypeTile";

interface Props {
  chosen: ReportType | null;
  onChoose: (type: ReportType) => void;
}

export function TypeGrid({ chosen, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="What to report" style={styles.grid}>
      {REPORT_TYPES.map((type) => (
        <ChoiceCard
          key={type}
          isChosen={type === chosen}
          onChoose={() => onChoose(type)}
          style={styles.card}
        >
          <TypeTile type={type} />
          <View>
            <Text variant="label">{REPORT_LOOKS[type].label}</Text>
            <Text variant="caption" ink="muted">
              {REPORT_LOOKS[type].examples}
            </Text>
          </View>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  card: { flexBasis: "40%", flexGrow: 1, gap: 8 },
});
