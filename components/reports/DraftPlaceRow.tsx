import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import type { LngLat } from "@/core/geo/types";
import { usePinPlace } from "@/hooks/search/usePinPlace";
import type { ReportDraft } from "@/store/reportSheetStore";

function pickOnMap(): void {
  router.navigate("/report-place");
}

export function DraftPlaceRow({ draft: { at, isMapPick } }: { draft: ReportDraft }): ReactElement {
  if (!at) {
    return (
      <Row
        leading={<IconTile icon="map" />}
        label="Choose the place"
        detail="Your position isn't known"
        onPress={pickOnMap}
      />
    );
  }
  if (isMapPick) return <MapPickRow at={at} />;
  return (
    <Row
      leading={<IconTile icon="locate" />}
      label="Your position"
      value="Move"
      onPress={pickOnMap}
    />
  );
}

function MapPickRow({ at }: { at: LngLat }): ReactElement {
  return (
    <Row
      leading={<IconTile icon="location" />}
      label={usePinPlace(at).name}
      value="Move"
      onPress={pickOnMap}
    />
  );
}
