import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { OtpInputRef } from "react-native-otp-entry";
import { ErrorBanner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { CODE_LIFE_MINUTES } from "@/core/api/account";
import { isRefusal } from "@/core/refusal";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/providers/services";
import { CodeInput } from "./CodeInput";
import { FormHeading } from "./FormHeading";
import { LaterStep } from "./LaterStep";
import { ResendButton } from "./ResendButton";

interface Props {
  email: string;
  onSignedIn: (result: { isNewAccount: boolean }) => void;
  onBack: () => void;
}

export function CodeStep({ email, onSignedIn, onBack }: Props): ReactElement {
  const { auth } = useServices();
  const { accent } = useColors();
  const input = useRef<OtpInputRef>(null);
  const {
    mutate: check,
    reset,
    error,
    isPending,
    variables: code = "",
  } = useMutation({
    mutationFn: (typed: string) => auth.signInWithCode(email, typed),
    onSuccess: onSignedIn,
    onError: (refusal) => isRefusal(refusal, "invalid") && input.current?.clear(),
  });
  const isWrong = isRefusal(error, "invalid");
  return (
    <LaterStep onBack={onBack}>
      <FormHeading title="Check your e-mail">
        We sent a code to <Text variant="label">{email}</Text>. It works for {CODE_LIFE_MINUTES}{" "}
        minutes.
      </FormHeading>
      <CodeInput ref={input} isWrong={isWrong} onChange={reset} onFilled={check} />
      {isPending && <ActivityIndicator aria-label="Checking the code" color={accent} />}
      <ErrorBanner error={error} onRetry={isWrong ? undefined : () => check(code)} />
      <ResendButton email={email} onSent={reset} />
    </LaterStep>
  );
}
