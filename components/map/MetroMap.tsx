import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useReportPins } from "@/components/reports/useReportPins";
import { useCameraDetour } from "@/hooks/map/useCameraDetour";
import { useOfflineTiles } from "@/hooks/offline/useOfflineTiles";
import { useRiskAreas } from "@/hooks/risk/useRiskAreas";
import { useOwnZoneAreas } from "@/hooks/zones/useOwnZoneAreas";
import type { MapCamera, MapProps, MapViewport } from "@/providers/map";
import { useServices } from "@/providers/services";
import { usePreferencesStore, type Preferences } from "@/store/preferencesStore";

type Layers = Pick<Preferences, `shows${"RiskZones" | "OwnZones" | "Reports" | "Traffic"}`>;

/** A layer given as a prop overrides the driver's choice. */
type Props = Omit<MapProps, "offlineTiles"> & Partial<Layers>;

/** The map with the layers that every screen shares, under whatever the screen adds. */
export function MetroMap({ areas, pins, onViewportChange, ...props }: Props): ReactElement {
  const { MapView } = useServices();
  const { showsRiskZones, showsOwnZones, showsReports, showsTraffic } = {
    ...usePreferencesStore(),
    ...props,
  };
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const riskAreas = useRiskAreas();
  const ownAreas = useOwnZoneAreas();
  const [camera, zoomTo] = useCameraDetour(useOnceInFront(props.camera));
  const reportPins = useReportPins(showsReports ? viewport : null, zoomTo);

  const allAreas = useMemo(
    () => [
      ...(showsRiskZones ? riskAreas : []),
      ...(showsOwnZones ? ownAreas : []),
      ...(areas ?? []),
    ],
    [showsRiskZones, riskAreas, showsOwnZones, ownAreas, areas],
  );
  const allPins = useMemo(() => [...reportPins, ...(pins ?? [])], [reportPins, pins]);

  return (
    <MapView
      {...props}
      camera={camera}
      areas={allAreas}
      pins={allPins}
      showsTraffic={showsTraffic}
      offlineTiles={useOfflineTiles()}
      onViewportChange={(next) => {
        setViewport(next);
        onViewportChange?.(next);
      }}
    />
  );
}

/** A map behind another screen has no size to fit bounds into, so a new camera waits. */
function useOnceInFront(camera: MapCamera): MapCamera {
  const [shown, setShown] = useState(camera);
  if (useIsFocused() && shown !== camera) setShown(camera);
  return shown;
}
