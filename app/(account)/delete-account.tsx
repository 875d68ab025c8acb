import { useState, type ReactElement } from "react";
import { DeletionEffects } from "@/components/account/DeletionEffects";
import { SignedOutScreen } from "@/components/account/SignedOutScreen";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { DELETION_WORD } from "@/core/api/account";
import { useAccount } from "@/hooks/account/useAccount";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";

const TITLE = "Delete account";

export default function DeleteAccountScreen(): ReactElement {
  const { user } = useAccount();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState("");

  if (deletion.isPending || deletion.isSuccess) {
    return (
      <Screen kind="bare">
        <LoadingState label="Deleting your account…" />
      </Screen>
    );
  }
  if (!user) return <SignedOutScreen title={TITLE} />;

  const footer = (
    <>
      <ErrorBanner error={deletion.error} />
      <TextField
        label={`Type ${DELETION_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Delete my account"
        tone="danger"
        isDisabled={typed.trim() !== DELETION_WORD}
        onPress={() => deletion.mutate(typed.trim())}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <DeletionEffects email={user.email} />
    </Screen>
  );
}
