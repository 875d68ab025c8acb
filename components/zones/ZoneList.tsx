import type { ReactElement } from "react";
import { LapsedBanner } from "@/components/premium/LapsedBanner";
import { PremiumWall } from "@/components/premium/PremiumWall";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { messageFor } from "@/core/refusal";
import type { AvoidZone } from "@/core/zones/types";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { retryZoneSync, useZoneStore, useZoneSyncStore } from "@/store/zoneStore";
import { ZoneRow } from "./ZoneRow";

interface Props {
  selectedId?: string;
  canChange: boolean;
  onSelect: (zone: AvoidZone) => void;
  onDraw: () => void;
}

export function ZoneList({ selectedId, canChange, onSelect, onDraw }: Props): ReactElement {
  const zones = useZoneStore((state) => state.zones);
  const error = useZoneSyncStore((sync) => sync.error);
  const isOnline = useIsOnline();
  if (zones.length === 0) return <NoZones onDraw={onDraw} />;
  return (
    <>
      <LapsedBanner detail="Your zones still steer routes, but can't be changed." />
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          tone="warning"
          title="No connection"
          detail="Your zones still apply. You can change them once you're back online."
        />
      )}
      <ErrorBanner error={error} onRetry={retryZoneSync} />
      {zones.map((zone) => (
        <ZoneRow
          key={zone.id}
          zone={zone}
          isSelected={zone.id === selectedId}
          canChange={canChange}
          onSelect={onSelect}
        />
      ))}
      {canChange && (
        <Text variant="caption" ink="muted" isCentred>
          Tap a zone to edit, rename or delete it.
        </Text>
      )}
    </>
  );
}

function NoZones({ onDraw }: Pick<Props, "onDraw">): ReactElement {
  const { isLoaded } = useZoneStore();
  const { error } = useZoneSyncStore();
  const { membership } = useAccount();
  const isOnline = useIsOnline();
  if (membership === "guest" || membership === "free") return <PremiumWall feature="zones" />;
  if (error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Couldn't load your zones"
        detail={messageFor(error)}
        action={{ label: "Try again", onPress: retryZoneSync }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="No connection"
        detail="You can draw a zone once you're back online."
      />
    );
  }
  if (!isLoaded) return <LoadingState label="Loading your zones…" />;
  if (membership === "lapsed") return <PremiumWall feature="zones" />;
  return (
    <EmptyState
      icon="shapes"
      tone="zone"
      title="No avoid zones yet"
      detail="Draw an area that you'd rather stay out of, and your routes will go around it."
      action={{ label: "Draw a zone", onPress: onDraw }}
    />
  );
}
