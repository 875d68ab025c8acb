import { impactAsync } from "expo-haptics";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { MetroMap } from "@/components/map/MetroMap";
import { PinFace } from "@/components/map/PinFace";
import { useDriverPin } from "@/components/map/useDriverPin";
import { RiskZoneSheet } from "@/components/risk/RiskZoneSheet";
import { usePlanDrawing } from "@/components/route/usePlanDrawing";
import { distanceM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import type { RiskZone } from "@/core/risk/types";
import { routeAtTap } from "@/core/trip/routeAtTap";
import { useZoneHighlight } from "@/hooks/risk/useRiskAreas";
import { useRiskZoneAt } from "@/hooks/risk/useRiskZoneAt";
import type { PlannedRoutes } from "@/hooks/route/useRouteOptions";
import { TOUCH_TARGET } from "@/lib/theme";
import type { MapPin, MapProps, MapViewport } from "@/providers/map";
import { usePreferencesStore } from "@/store/preferencesStore";
import { closeReportSheets, useReportSheetStore } from "@/store/reportSheetStore";
import { DroppedPinSheet } from "./DroppedPinSheet";

interface Props extends Pick<MapProps, "camera" | "insets"> {
  planned?: PlannedRoutes;
}

/** The Map tab's map, and the sheets that touching it opens. */
export function HomeMap({ camera, insets, planned }: Props): ReactElement {
  const [touched, setTouched] = useState<{ zone?: RiskZone; pinAt?: LngLat }>({});
  const viewport = useRef<MapViewport>(null);
  const riskZoneAt = useRiskZoneAt();
  const showsRiskZones = usePreferencesStore((preferences) => preferences.showsRiskZones);
  const drawing = usePlanDrawing(planned);
  const { zone, pinAt } = touched;
  const pins = useMemo(
    () => (pinAt ? [...drawing.pins, droppedPin(pinAt)] : drawing.pins),
    [drawing.pins, pinAt],
  );

  // A report's sheet takes the place of these.
  useEffect(() => useReportSheetStore.subscribe(({ view }) => view && setTouched({})), []);

  const onTap = (at: LngLat): void => {
    if (useReportSheetStore.getState().view) return closeReportSheets();
    const routes = planned ? [planned.chosen, ...planned.plan.routes] : [];
    const route = viewport.current && routeAtTap(routes, at, fingerReachM(viewport.current));
    if (route) planned?.choose(route);
    // With a pin dropped, a tap only puts it away.
    setTouched(route || pinAt || !showsRiskZones ? {} : { zone: riskZoneAt(at) });
  };

  const dropPin = (at: LngLat): void => {
    void impactAsync();
    closeReportSheets();
    setTouched({ pinAt: at });
  };

  return (
    <>
      <MetroMap
        camera={camera}
        insets={insets}
        areas={useZoneHighlight(zone)}
        lines={drawing.lines}
        pins={pins}
        driver={useDriverPin()}
        onTap={onTap}
        onLongPress={dropPin}
        onViewportChange={(next) => (viewport.current = next)}
      />
      {zone && <RiskZoneSheet zone={zone} onClose={() => setTouched({})} />}
      {pinAt && <DroppedPinSheet at={pinAt} onClose={() => setTouched({})} />}
    </>
  );
}

function droppedPin(at: LngLat): MapPin {
  return {
    id: "dropped",
    at,
    label: "Dropped pin",
    face: <PinFace icon="location" tone="accent" />,
  };
}

function fingerReachM({ bounds: [west, south, east], width }: MapViewport): number {
  const metresPerPoint = distanceM([west, south], [east, south]) / width;
  return (metresPerPoint * TOUCH_TARGET) / 2;
}
