import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useGate } from "@/hooks/account/useGate";

/** What a guest sees in place of a screen that is about an account. */
export function SignedOutScreen({ title }: { title: string }): ReactElement {
  const { requireSignIn } = useGate();
  return (
    <Screen title={title}>
      <EmptyState
        icon="person"
        title="You're signed out"
        detail="Sign in to see and change your account."
        action={{ label: "Sign in", onPress: requireSignIn }}
      />
    </Screen>
  );
}
