import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { currentAccount } from "@/store/accountStore";
import type { Billing } from "./billing";
import { createStoreBilling } from "./storeBilling";

export const phoneBilling: Billing = createStoreBilling({
  native: requireNativeModule("StoreBilling"),
  store: Platform.OS === "ios" ? "apple" : "google",
  userId: () => currentAccount().user?.id,
});
