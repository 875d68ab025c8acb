import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import { useAccount } from "@/hooks/account/useAccount";
import { showError, showToast } from "@/store/toastStore";
import type { ReactElement } from "react";
import { STORE_ANSWERS, type FakeBilling } from "../standIns/billing";

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const { answer } = billing.useStore();
  const { membership } = useAccount();
  const buyElsewhere = (): void => {
    billing.buyElsewhere();
    showToast("Restore purchases will now find a subscription.");
  };
  return (
    <Section title="The store's next answer">
      <Segmented options={STORE_ANSWERS} chosen={answer} onChoose={billing.answerWith} />
      {membership === "premium" ? (
        <Row label="Lapse premium" onPress={() => billing.expire().catch(showError)} />
      ) : (
        <Row label="Leave a purchase to restore" onPress={buyElsewhere} />
      )}
    </Section>
  );
}
