import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { SignedOutScreen } from "@/components/account/SignedOutScreen";
import { CodeStep } from "@/components/signIn/CodeStep";
import { FormHeading } from "@/components/signIn/FormHeading";
import { NewPasswordStep } from "@/components/signIn/NewPasswordStep";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { goBack, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account/useAccount";
import { useServices } from "@/providers/services";
import { showToast } from "@/store/toastStore";

function confirmAndLeave(): void {
  showToast("Your password is saved.");
  goBack();
}

export default function ChangePasswordScreen(): ReactElement {
  const { user } = useAccount();
  const sending = useMutation({ mutationFn: useServices().auth.sendCode });
  const [isProved, setProved] = useState(false);

  if (!user) return <SignedOutScreen title="Password" />;
  if (isProved) return <NewPasswordStep onSaved={confirmAndLeave} onSkip={goBack} />;
  if (sending.isSuccess) {
    return (
      <CodeStep email={user.email} onSignedIn={() => setProved(true)} onBack={sending.reset} />
    );
  }

  const send = (): void => sending.mutate(user.email);
  return (
    <Screen>
      <FormHeading title="Confirm it's you">
        To set a password, you first need a code sent to <Text variant="label">{user.email}</Text>.
      </FormHeading>
      <ErrorBanner error={sending.error} onRetry={send} />
      <Button label="Send code" isBusy={sending.isPending} onPress={send} />
    </Screen>
  );
}
