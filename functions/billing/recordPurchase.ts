import { createHash } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import type { Entitlement } from "@/core/account/entitlement";
import type { ReceiptRequest } from "@/core/api/billing";
import { fromDocument, toDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { collection, firestore } from "../platform/firebase";
import type { Purchase } from "./verifier";

interface StoredPurchase extends Pick<Purchase, "id" | "productId" | "endsAt" | "statedAt"> {
  userId: string;
}

/** Ties a verified purchase to the account, and writes the entitlement that follows from it. */
export function recordPurchase(
  purchase: Purchase,
  { receipt, isRestore }: ReceiptRequest,
  userId: string,
): Promise<Entitlement> {
  const { productId, endsAt, statedAt } = purchase;
  const id = createHash("sha256").update(`${receipt.store} ${purchase.id}`).digest("hex");
  const ref = collection("purchases").doc(id);

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    const known = snapshot.exists ? fromDocument<StoredPurchase>(snapshot) : null;
    const ownerId = known?.userId ?? purchase.buyerId;
    if (ownerId !== userId) {
      if (endsAt <= Date.now()) throw new Refusal("notFound", "That subscription has ended.");
      await checkTakeOver(transaction, ownerId, isRestore);
    }

    // A receipt kept from before a refund must not undo the refund.
    const newest = known && known.statedAt > statedAt ? known : { productId, endsAt, statedAt };
    const stored: StoredPurchase = { ...newest, id, userId };
    const others = (await purchasesOf(transaction, userId)).filter((other) => other.id !== id);
    const entitlement = entitlementFrom([stored, ...others]);

    transaction.set(ref, toDocument(stored));
    transaction.set(collection("entitlements").doc(userId), toDocument(entitlement));
    return entitlement;
  });
}

async function checkTakeOver(
  transaction: Transaction,
  ownerId: string | null,
  isRestore: boolean,
): Promise<void> {
  const hasOwner = ownerId && (await transaction.get(collection("users").doc(ownerId))).exists;
  if (hasOwner) {
    const message = "That subscription belongs to another Ompad account. Sign in to that one.";
    throw new Refusal("forbidden", message);
  }
  if (!isRestore) {
    throw new Refusal("forbidden", "You already have a subscription. Tap Restore purchases.");
  }
}

async function purchasesOf(transaction: Transaction, userId: string): Promise<StoredPurchase[]> {
  const { docs } = await transaction.get(collection("purchases").where("userId", "==", userId));
  return docs.map(fromDocument<StoredPurchase>);
}

/** A driver may have paid in both stores, and the purchase that lasts longest counts. */
function entitlementFrom(purchases: StoredPurchase[]): Entitlement {
  const now = Date.now();
  const { userId, productId, endsAt } = purchases.reduce((a, b) => (b.endsAt > a.endsAt ? b : a));
  const premium = endsAt > now;
  return { userId, premium, productId, expiresAt: endsAt, source: "store", updatedAt: now };
}
