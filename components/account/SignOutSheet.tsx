import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { goBack } from "@/components/ui/Screen";
import { useSignOut } from "@/hooks/useSignOut";

const ASKING = {
  title: "Sign out?",
  detail:
    "Your data leaves this phone and stays in your account. Anything still waiting for a connection is lost.",
  confirmLabel: "Sign out",
};

const UNREACHABLE = {
  title: "Can't reach Ompad",
  detail:
    "If you sign out now, alerts may reach this phone for a while, and a shared link shows your last position until it runs out.",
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
