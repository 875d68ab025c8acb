import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { SECOND_MS } from "@/core/time";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/providers/services";

// A new code replaces the one that may still be on its way.
const WAIT_S = 30;

export function ResendButton({
  email,
  onSent,
}: {
  email: string;
  onSent: () => void;
}): ReactElement {
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const sending = useMutation({
    mutationFn: useServices().auth.sendCode,
    onSuccess() {
      setSentAt(now);
      onSent();
    },
  });

  const secondsLeft = WAIT_S - Math.round((now - sentAt) / SECOND_MS);
  if (secondsLeft > 0) {
    return (
      <Text variant="caption" ink="muted" isCentred>
        {sending.isSuccess ? "A new code is on its way." : "Nothing yet? Look in your spam folder."}
        {`\nYou can ask for another in ${secondsLeft} s.`}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        label="Send a new code"
        kind="plain"
        size="small"
        isBusy={sending.isPending}
        onPress={() => sending.mutate(email)}
      />
    </>
  );
}
