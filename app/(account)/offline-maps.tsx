import type { ReactElement } from "react";
import { PackCard } from "@/components/offline/PackCard";
import { PackContents } from "@/components/offline/PackContents";
import { PackDetails } from "@/components/offline/PackDetails";
import { LapsedBanner } from "@/components/premium/LapsedBanner";
import { PremiumWall } from "@/components/premium/PremiumWall";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";
import { useOfflinePack } from "@/hooks/offline/useOfflinePack";

export default function OfflineMapsScreen(): ReactElement {
  const pack = useOfflinePack();
  const isPremium = useAccount().membership === "premium";

  // Whoever has files on the phone can see them and delete them.
  if (!isPremium && !pack.installed && !pack.progress) {
    return (
      <Screen title="Offline maps">
        <PremiumWall feature="offline" />
      </Screen>
    );
  }
  return (
    <Screen title="Offline maps">
      <LapsedBanner detail="The map stays, but routes need a connection." />
      {isPremium && !pack.canDownload && (
        <Banner
          icon="cloud-offline"
          tone="warning"
          title="No connection"
          detail="Connect to download or update the map."
        />
      )}
      {pack.canDownload && <ErrorBanner error={pack.error} onRetry={pack.retry} />}
      <PackCard pack={pack} />
      {pack.installed ? (
        <PackDetails {...pack.installed} onDelete={pack.cancel ? undefined : pack.remove} />
      ) : (
        <PackContents />
      )}
    </Screen>
  );
}
