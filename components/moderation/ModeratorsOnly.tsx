import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { goBack, Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";

/** For a screen opened by a link. The server checks the role again on every call. */
export function ModeratorsOnly({ children }: { children: ReactElement }): ReactElement {
  if (useAccount().user?.role === "moderator") return children;
  return (
    <Screen title="Moderation">
      <EmptyState
        icon="lock-closed"
        title="For moderators only"
        detail="This part of Ompad is for its operations staff."
        action={{ label: "Go back", onPress: goBack }}
      />
    </Screen>
  );
}
