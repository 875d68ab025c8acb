import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { CheckedField } from "@/hooks/useCheckedField";
import { useServices } from "@/providers/services";
import { EmailField } from "./EmailField";
import { FormHeading } from "./FormHeading";

interface Props {
  email: CheckedField;
  hasForgotten: boolean;
  onCodeSent: (email: string) => void;
  onUsePassword: () => void;
}

export function AddressStep({
  email,
  hasForgotten,
  onCodeSent,
  onUsePassword,
}: Props): ReactElement {
  const sending = useMutation({ mutationFn: useServices().auth.sendCode });
  const send = (): void => {
    const address = email.check();
    if (!address || sending.isPending) return;
    sending.mutate(address, { onSuccess: () => onCodeSent(address) });
  };
  return (
    <Screen footer={<Button label="Send code" isBusy={sending.isPending} onPress={send} />}>
      {hasForgotten ? (
        <FormHeading title="Reset your password">
          We’ll e-mail you a code, and then you can choose a new password.
        </FormHeading>
      ) : (
        <FormHeading title="Sign in to Ompad">
          We’ll e-mail you a code. If you’re new here, it creates your account too.
        </FormHeading>
      )}
      <ErrorBanner error={sending.error} onRetry={send} />
      <EmailField {...email.props} autoFocus enterKeyHint="send" onSubmitEditing={send} />
      <Button
        label="Use a password instead"
        icon="key-outline"
        kind="plain"
        size="small"
        onPress={onUsePassword}
      />
    </Screen>
  );
}
