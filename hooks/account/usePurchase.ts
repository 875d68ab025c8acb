import { useMutation } from "@tanstack/react-query";
import type { ProductId } from "@/core/account/plans";
import type { Receipt } from "@/core/api/billing";
import { isRefusal, isUnreachable, Refusal } from "@/core/refusal";
import { useServices, type Services } from "@/providers/services";
import { setEntitlement } from "@/store/accountStore";

export type PurchaseOutcome = "unlocked" | "cancelled" | "pending" | "nothingActive";

export interface PurchaseControl {
  buy: (productId: ProductId) => void;
  restore: () => void;
  isBuying: boolean;
  isRestoring: boolean;
  outcome?: PurchaseOutcome;
  error: Error | null;
}

export function usePurchase(): PurchaseControl {
  const services = useServices();
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: async (wanted: ProductId | "restore") =>
      wanted === "restore"
        ? redeem(services, await services.billing.restore(), { isRestore: true })
        : buy(services, wanted),
  });
  return {
    buy: mutate,
    restore: () => mutate("restore"),
    isBuying: isPending && variables !== "restore",
    isRestoring: isPending && variables === "restore",
    outcome: data,
    error,
  };
}

async function buy(services: Services, productId: ProductId): Promise<PurchaseOutcome> {
  if (await restoreIfPaying(services)) return "unlocked";
  const result = await services.billing.purchase(productId);
  if (result.outcome !== "bought") return result.outcome;
  try {
    return await redeem(services, result.receipt, { isRestore: false });
  } catch (cause) {
    if (!isUnreachable(cause)) throw cause;
    const message = "You've paid, but Ompad couldn't confirm it yet. Tap Restore purchases.";
    throw new Refusal("unavailable", message, { cause });
  }
}

/** Google Play would sell a second plan to a driver who is already paying for the first. */
async function restoreIfPaying(services: Services): Promise<boolean> {
  try {
    const receipt = await services.billing.currentEntitlement();
    return (await redeem(services, receipt, { isRestore: true })) === "unlocked";
  } catch (error) {
    if (isRefusal(error, "forbidden", "notFound", "invalid")) return false;
    throw error;
  }
}

async function redeem(
  { account }: Services,
  receipt: Receipt | null,
  { isRestore }: { isRestore: boolean },
): Promise<PurchaseOutcome> {
  if (!receipt) return "nothingActive";
  const entitlement = await account.submitReceipt({ receipt, isRestore });
  setEntitlement(entitlement);
  return entitlement.premium ? "unlocked" : "nothingActive";
}
