import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { PREMIUM_FEATURES } from "@/lib/premiumFeatures";

/** Leads with the feature that the driver reached for, or else with zones, and lists the rest. */
export function FeatureList({ wanted }: { wanted?: string }): ReactElement {
  const features = Object.entries(PREMIUM_FEATURES);
  const lead = features.find(([feature]) => feature === wanted)?.[1] ?? PREMIUM_FEATURES.zones;
  const others = features.filter(([, pitch]) => pitch !== lead);
  return (
    <>
      <View style={styles.lead}>
        <IconTile icon={lead.icon} tone={lead.tone} shape="halo" />
        <View style={styles.words}>
          <Text role="heading" variant="title">
            {lead.headline}
          </Text>
          <Text ink="muted">{lead.detail}</Text>
        </View>
      </View>
      <Section title="Also included">
        {others.map(([feature, { icon, tone, name, summary }]) => (
          <Row
            key={feature}
            leading={<IconTile icon={icon} tone={tone} />}
            label={name}
            detail={summary}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: "row", alignItems: "center", gap: 16 },
  words: { flex: 1, gap: 2 },
});
