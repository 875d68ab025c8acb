import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadingState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { PLANS, savingPercent, type Product } from "@/core/account/plans";
import { usePurchase, type PurchaseControl } from "@/hooks/account/usePurchase";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { GUTTER } from "@/lib/theme";
import { useServices } from "@/providers/services";
import { PlanCard } from "./PlanCard";
import { PurchaseNotice } from "./PurchaseNotice";

export function Checkout(): ReactElement {
  const { billing } = useServices();
  const products = useQuery({ queryKey: ["products"], queryFn: billing.getProducts });
  const purchase = usePurchase();
  return (
    <View style={[styles.checkout, { borderColor: useColors().outline }]}>
      <PurchaseNotice outcome={purchase.outcome} error={purchase.error} />
      <ErrorBanner error={products.error} onRetry={products.refetch} />
      {products.isPending && <LoadingState label="Getting prices…" />}
      {products.data && <Plans products={products.data} purchase={purchase} />}
      <View style={styles.links}>
        <Button
          label="Restore purchases"
          kind="plain"
          size="small"
          isBusy={purchase.isRestoring}
          isDisabled={purchase.isBuying}
          onPress={purchase.restore}
        />
        <Button label="Privacy" kind="plain" size="small" onPress={() => router.push("/about")} />
      </View>
    </View>
  );
}

function Plans({
  products,
  purchase,
}: {
  products: Product[];
  purchase: PurchaseControl;
}): ReactElement {
  const { store } = useServices().billing;
  const isOnline = useIsOnline();
  const [chosenId, choose] = useState(products[0].id);
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {products.map((product) => (
          <PlanCard
            key={product.id}
            product={product}
            savingPercent={savingPercent(product, products)}
            isChosen={product.id === chosenId}
            onChoose={() => choose(product.id)}
          />
        ))}
      </View>
      <Button
        label="Subscribe"
        isBusy={purchase.isBuying}
        isDisabled={purchase.isRestoring || !isOnline}
        onPress={() => purchase.buy(chosenId)}
      />
      <Text variant="small" ink="muted" isCentred>
        Renews every {PLANS[chosenId].period} until you cancel in {store.name}.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  checkout: {
    gap: 8,
    marginTop: -8,
    marginHorizontal: -GUTTER,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  links: { flexDirection: "row", justifyContent: "center" },
  plans: { flexDirection: "row", gap: 8 },
});
