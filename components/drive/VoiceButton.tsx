import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { useSettings } from "@/hooks/account/useSettings";

export function VoiceButton(): ReactElement {
  const { requirePremium } = useGate();
  const { settings, change } = useSettings();
  if (useAccount().membership === "premium" && settings.voiceOn) {
    return (
      <IconButton
        kind="floating"
        icon="volume-high"
        ink="accent"
        label="Turn voice off"
        onPress={() => change({ voiceOn: false })}
      />
    );
  }
  const turnOn = (): void => requirePremium("voice", () => change({ voiceOn: true }));
  return <IconButton kind="floating" icon="volume-mute" label="Turn voice on" onPress={turnOn} />;
}
