import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { z } from "zod";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useCheckedField, type CheckedField } from "@/hooks/account/useCheckedField";
import { useServices } from "@/providers/services";
import { EmailField } from "./EmailField";
import { FormHeading } from "./FormHeading";
import { LaterStep } from "./LaterStep";
import { PasswordField } from "./PasswordField";

const passwordSchema = z.string().min(1, "Enter your password.");

interface Props {
  email: CheckedField;
  onSignedIn: () => void;
  onForgotten: () => void;
  onBack: () => void;
}

export function PasswordStep({ email, onSignedIn, onForgotten, onBack }: Props): ReactElement {
  const { auth } = useServices();
  const password = useCheckedField(passwordSchema);
  const signingIn = useMutation({
    mutationFn: (address: string) => auth.signInWithPassword(address, password.props.value),
    onSuccess: onSignedIn,
  });
  const signIn = (): void => {
    const address = email.check();
    if (password.check() && address) signingIn.mutate(address);
  };
  return (
    <LaterStep onBack={onBack}>
      <FormHeading title="Welcome back">Sign in with the password that you set.</FormHeading>
      <ErrorBanner error={signingIn.error} />
      <EmailField {...email.props} />
      <PasswordField
        {...password.props}
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={signIn}
      />
      <Button label="Sign in" isBusy={signingIn.isPending} onPress={signIn} />
      <Button label="Forgot your password?" kind="plain" size="small" onPress={onForgotten} />
    </LaterStep>
  );
}
