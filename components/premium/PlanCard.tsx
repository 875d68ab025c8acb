import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { Text } from "@/components/ui/Text";
import { PLANS, type Product } from "@/core/account/plans";

interface Props {
  product: Product;
  savingPercent: number;
  isChosen: boolean;
  onChoose: () => void;
}

export function PlanCard({ product, savingPercent, ...choice }: Props): ReactElement {
  const { name, period } = PLANS[product.id];
  return (
    <ChoiceCard {...choice} style={styles.card}>
      <View style={styles.top}>
        <Text variant="label">{name}</Text>
        {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
      </View>
      <Text variant="subheading">
        {product.displayPrice} <Text variant="caption" ink="muted">{`a ${period}`}</Text>
      </Text>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 24,
  },
});
