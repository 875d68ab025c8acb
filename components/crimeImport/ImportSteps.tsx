import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { goBack, Screen } from "@/components/ui/Screen";
import { isRefusal, messageFor } from "@/core/refusal";
import {
  useCrimeImport,
  type CrimeImport,
  type ImportStep,
} from "@/hooks/moderation/useCrimeImport";
import { ImportIntro } from "./ImportIntro";
import { PreviewDetails } from "./PreviewDetails";

export function ImportSteps(): ReactElement {
  const crimeImport = useCrimeImport();
  return (
    <Screen title="Crime statistics" footer={<StepActions {...crimeImport} />}>
      <StepContent step={crimeImport.step} />
    </Screen>
  );
}

function StepContent({ step }: { step: ImportStep }): ReactElement {
  switch (step.name) {
    case "choosing":
      return <ImportIntro />;
    case "reading":
      return <LoadingState label={`Checking ${step.fileName}`} />;
    case "failed":
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="Nothing was imported"
          detail={messageFor(step.error)}
        />
      );
    case "previewing":
      return <PreviewDetails fileName={step.fileName} preview={step.preview} />;
    case "done":
      return (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title="Risk zones updated"
          detail={`Routes and maps now use the figures for ${step.preview.period}.`}
        />
      );
  }
}

function StepActions({ step, chooseFile }: CrimeImport): ReactElement {
  switch (step.name) {
    case "choosing":
      return <Button label="Choose a file" icon="folder-open" onPress={chooseFile} />;
    case "reading":
      return <Button label="Choose another file" kind="tinted" onPress={chooseFile} />;
    case "failed":
      if (isRefusal(step.error, "invalid")) {
        return <Button label="Choose another file" onPress={chooseFile} />;
      }
      return (
        <>
          <Button label="Retry" onPress={step.retry} />
          <Button label="Choose another file" kind="plain" size="small" onPress={chooseFile} />
        </>
      );
    case "previewing":
      return (
        <>
          <ErrorBanner error={step.error} />
          <Button label="Confirm import" isBusy={step.isConfirming} onPress={step.confirm} />
          <Button
            label="Choose another file"
            kind="plain"
            size="small"
            isDisabled={step.isConfirming}
            onPress={chooseFile}
          />
        </>
      );
    case "done":
      return <Button label="Done" onPress={goBack} />;
  }
}
