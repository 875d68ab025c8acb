import { router } from "expo-router";
import { useEffect } from "react";
import type { PremiumFeature } from "@/lib/premiumFeatures";
import { currentAccount } from "@/store/accountStore";

export type { PremiumFeature };

type GateScreen = "/sign-in" | "/paywall";

/**
 * Each runs the action at once if allowed, else after sign-in and purchase, back on the calling
 * screen. By then the action's closure is old, so it should read the user from `currentAccount()`.
 */
interface Gate {
  requireSignIn(action?: () => void): void;
  requirePremium(feature?: PremiumFeature, action?: () => void): void;
}

const waitingActions = new Map<GateScreen, (() => void) | undefined>();

function waitAt(pathname: GateScreen, params: Record<string, string>, action?: () => void): void {
  waitingActions.set(pathname, action);
  router.navigate({ pathname, params });
}

function requireSignIn(action?: () => void): void {
  if (currentAccount().user) action?.();
  else waitAt("/sign-in", {}, action);
}

function requirePremium(feature: PremiumFeature = "zones", action?: () => void): void {
  switch (currentAccount().membership) {
    case "premium":
      return action?.();
    case "guest":
      return waitAt("/sign-in", { purpose: "premium" }, () => requirePremium(feature, action));
    default:
      return waitAt("/paywall", { feature }, action);
  }
}

const GATE: Gate = { requireSignIn, requirePremium };

export function useGate(): Gate {
  return GATE;
}

/** For a gate's own screen: once passed it closes and resumes the action, which leaving drops. */
export function useGateExit(screen: GateScreen, isPassed: boolean): void {
  useEffect(() => () => void waitingActions.delete(screen), [screen]);
  useEffect(() => {
    if (!isPassed) return;
    const action = waitingActions.get(screen);
    if (router.canGoBack()) router.back();
    else router.replace("/");
    action?.();
  }, [screen, isPassed]);
}
