import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { AddressStep } from "@/components/signIn/AddressStep";
import { CodeStep } from "@/components/signIn/CodeStep";
import { NewPasswordStep } from "@/components/signIn/NewPasswordStep";
import { PasswordStep } from "@/components/signIn/PasswordStep";
import { LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { emailSchema } from "@/core/api/account";
import { useAccount } from "@/hooks/account/useAccount";
import { useCheckedField } from "@/hooks/account/useCheckedField";
import { useGateExit } from "@/hooks/account/useGate";

type Step =
  | { name: "address"; hasForgotten: boolean }
  | { name: "code"; hasForgotten: boolean; sentTo: string }
  | { name: "password" | "newPassword" | "done" };

const FIRST_STEP: Step = { name: "address", hasForgotten: false };

export default function SignInScreen(): ReactElement {
  const purpose = useLocalSearchParams().purpose === "premium" ? "premium" : "signIn";
  const email = useCheckedField(emailSchema);
  const [step, setStep] = useState<Step>(FIRST_STEP);
  const restart = (): void => setStep(FIRST_STEP);
  const finish = (): void => setStep({ name: "done" });

  // A code signs the driver in before they have had the chance to set a password.
  const mayOfferPassword = step.name === "code" || step.name === "newPassword";
  useGateExit("/sign-in", useAccount().user !== null && !mayOfferPassword);

  switch (step.name) {
    case "address":
      return (
        <AddressStep
          email={email}
          purpose={step.hasForgotten ? "reset" : purpose}
          onCodeSent={(sentTo) => setStep({ ...step, name: "code", sentTo })}
          onUsePassword={() => setStep({ name: "password" })}
        />
      );
    case "password":
      return (
        <PasswordStep
          email={email}
          onSignedIn={finish}
          onForgotten={() => setStep({ name: "address", hasForgotten: true })}
          onBack={restart}
        />
      );
    case "code":
      return (
        <CodeStep
          email={step.sentTo}
          onSignedIn={({ isNewAccount }) =>
            setStep({ name: isNewAccount || step.hasForgotten ? "newPassword" : "done" })
          }
          onBack={restart}
        />
      );
    case "newPassword":
      return <NewPasswordStep onSaved={finish} onSkip={finish} />;
    case "done":
      return (
        <Screen>
          <LoadingState label="Opening your account…" />
        </Screen>
      );
  }
}
