import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { Sheet } from "@/components/ui/Sheet";
import { stopSharing } from "@/hooks/sharing/useShareActions";
import { useShareStore } from "@/store/shareStore";
import { ShareSetup } from "./ShareSetup";
import { ShareStatus } from "./ShareStatus";

export function ShareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const share = useShareStore((shares) => shares.share);
  if (!share) {
    return (
      <Sheet
        title="Share your drive"
        subtitle="Let someone you trust follow along"
        onClose={onClose}
      >
        <ShareSetup />
      </Sheet>
    );
  }

  const stop = (): void => {
    stopSharing();
    onClose();
  };
  return (
    <Sheet
      title="Sharing is on"
      subtitle="Anyone with the link can follow"
      leading={<IconTile icon="radio" tone="success" shape="tile" />}
      onClose={onClose}
    >
      <ShareStatus share={share} onStop={stop} />
    </Sheet>
  );
}
