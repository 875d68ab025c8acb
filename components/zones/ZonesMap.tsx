import { useMemo, type ReactElement } from "react";
import { MetroMap } from "@/components/map/MetroMap";
import { chosenLines, destinationPin } from "@/components/map/routeDrawing";
import { useDriverPin } from "@/components/map/useDriverPin";
import type { LngLat } from "@/core/geo/types";
import { zoneAt } from "@/core/zones/geometry";
import type { AvoidZone } from "@/core/zones/types";
import { useColors } from "@/hooks/useColors";
import { useAvoidArea } from "@/hooks/zones/useAvoidArea";
import { zoneArea } from "@/hooks/zones/useOwnZoneAreas";
import type { MapProps } from "@/providers/map";
import { useZoneStore } from "@/store/zoneStore";

interface Props extends Pick<MapProps, "camera" | "insets" | "onViewportChange"> {
  routeLine?: LngLat[];
  selectedId?: string;
  onSelect: (zone?: AvoidZone) => void;
}

export function ZonesMap({ routeLine, selectedId, onSelect, ...map }: Props): ReactElement {
  const zones = useZoneStore((state) => state.zones);
  const colors = useColors();
  const areas = useMemo(
    () => zones.map((zone) => zoneArea(zone, colors.zone, zone.id === selectedId)),
    [zones, colors, selectedId],
  );
  const trip = useMemo(
    () =>
      routeLine && {
        lines: chosenLines(routeLine, colors),
        pins: [destinationPin(routeLine[routeLine.length - 1])],
      },
    [routeLine, colors],
  );
  return (
    <MetroMap
      {...map}
      {...trip}
      areas={areas}
      driver={useDriverPin()}
      showsOwnZones={false}
      showsReports={false}
      showsTraffic={false}
      onTap={(at) => onSelect(zoneAt(zones, at))}
      onLongPress={useAvoidArea()}
    />
  );
}
