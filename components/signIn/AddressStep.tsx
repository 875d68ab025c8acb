import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { CheckedField } from "@/hooks/account/useCheckedField";
import { useServices } from "@/providers/services";
import { EmailField } from "./EmailField";
import { FormHeading } from "./FormHeading";

const HOW_IT_WORKS = "We'll e-mail you a code. If you're new here, it creates your account too.";

const HEADINGS = {
  signIn: { title: "Sign in to Ompad", detail: HOW_IT_WORKS },
  premium: { title: "Sign in for Premium", detail: HOW_IT_WORKS },
  reset: {
    title: "Reset your password",
    detail: "We'll e-mail you a code, and then you can choose a new password.",
  },
};

interface Props {
  email: CheckedField;
  purpose: keyof typeof HEADINGS;
  onCodeSent: (email: string) => void;
  onUsePassword: () => void;
}

export function AddressStep({ email, purpose, onCodeSent, onUsePassword }: Props): ReactElement {
  const sending = useMutation({ mutationFn: useServices().auth.sendCode });
  const send = (): void => {
    const address = email.check();
    if (!address || sending.isPending) return;
    sending.mutate(address, { onSuccess: () => onCodeSent(address) });
  };
  return (
    <Screen>
      <FormHeading title={HEADINGS[purpose].title}>{HEADINGS[purpose].detail}</FormHeading>
      <ErrorBanner error={sending.error} onRetry={send} />
      <EmailField {...email.props} autoFocus enterKeyHint="send" onSubmitEditing={send} />
      <Button label="Send code" isBusy={sending.isPending} onPress={send} />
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
