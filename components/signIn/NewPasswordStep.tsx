import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "@/core/api/account";
import { useCheckedField } from "@/hooks/account/useCheckedField";
import { useServices } from "@/providers/services";
import { FormHeading } from "./FormHeading";
import { LaterStep } from "./LaterStep";
import { PasswordField } from "./PasswordField";

interface Props {
  onSaved: () => void;
  onSkip: () => void;
}

export function NewPasswordStep({ onSaved, onSkip }: Props): ReactElement {
  const password = useCheckedField(newPasswordSchema);
  const saving = useMutation({ mutationFn: useServices().auth.setPassword });
  const save = (): void => {
    const chosen = password.check();
    if (chosen) saving.mutate(chosen, { onSuccess: onSaved });
  };
  return (
    <LaterStep onBack={onSkip}>
      <FormHeading title="Set a password">
        With one, you can sign in without waiting for a code. Codes will keep working too.
      </FormHeading>
      <ErrorBanner error={saving.error} />
      <PasswordField
        {...password.props}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <Button label="Save password" isBusy={saving.isPending} onPress={save} />
      <Button label="Not now" kind="plain" size="small" onPress={onSkip} />
    </LaterStep>
  );
}
