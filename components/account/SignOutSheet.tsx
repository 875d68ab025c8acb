import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { goBack } from "@/components/ui/Screen";
import { useSignOut } from "@/hooks/account/useSignOut";

const ASKING = {
  title: "Sign out?",
  detail:
    "Your data and any offline map leave this phone. Your account keeps all but what is still waiting to be sent.",
  confirmLabel: "Sign out",
};

const UNREACHABLE = {
  title: "Some things haven't been sent",
  detail:
    "If you sign out now, an unsaved trip is lost, alerts may reach this phone for a while, and a shared link shows your last position until it runs out.",
  confirmLabel: "Sign out anyway",
};

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { signOut, isBusy, hasFailed } = useSignOut(goBack);
  return (
    <ConfirmSheet
      {...(hasFailed ? UNREACHABLE : ASKING)}
      isBusy={isBusy}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
