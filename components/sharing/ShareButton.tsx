import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { useGate } from "@/hooks/account/useGate";
import { useShareStore } from "@/store/shareStore";
import { ShareSheet } from "./ShareSheet";

export function ShareButton(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isSharing = useShareStore(({ share }) => share !== null);
  const { requirePremium } = useGate();
  return (
    <>
      <IconButton
        label="Share your drive"
        icon={isSharing ? "radio" : "share-social-outline"}
        ink={isSharing ? "success" : "text"}
        kind="floating"
        onPress={() => requirePremium("sharing", () => setOpen(true))}
      />
      {isOpen && <ShareSheet onClose={() => setOpen(false)} />}
    </>
  );
}
