import type BottomSheet from "@gorhom/bottom-sheet";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapCredits } from "@/components/map/MapCredits";
import { DockedSheet } from "@/components/ui/DockedSheet";
import { useZonesLayout } from "@/components/zones/layout";
import { TripBanner } from "@/components/zones/TripBanner";
import { ZoneActions } from "@/components/zones/ZoneActions";
import { ZoneList } from "@/components/zones/ZoneList";
import { ZonesHeader } from "@/components/zones/ZonesHeader";
import { ZonesMap } from "@/components/zones/ZonesMap";
import { METRO } from "@/core/metro/metro";
import { surroundingsOf } from "@/core/zones/geometry";
import type { AvoidZone } from "@/core/zones/types";
import { useAccount } from "@/hooks/account/useAccount";
import { usePlan } from "@/hooks/route/usePlan";
import { useRouteRequest } from "@/hooks/route/useRouteRequest";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenEditor } from "@/hooks/zones/useEditorLink";
import { useZonesCamera } from "@/hooks/zones/useZonesCamera";
import { useZoneStore } from "@/store/zoneStore";

export default function ZonesScreen(): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selected = useZoneStore(({ zones }) => zones.find(({ id }) => id === selectedId));
  const hasZones = useZoneStore(({ zones }) => zones.length > 0);
  const isOnline = useIsOnline();
  const canChange = useAccount().membership === "premium" && isOnline;
  const trip = useRouteRequest();
  const planning = usePlan(trip);
  const routeLine = planning.data?.routes[0].line;
  const [camera, flyTo] = useZonesCamera(routeLine);
  const { safeTop, sheetHeight, insets } = useZonesLayout({
    hasZones,
    hasTrip: trip !== null,
    hasSelection: selected !== undefined,
  });
  const openEditor = useOpenEditor();
  const sheet = useRef<BottomSheet>(null);
  const view = useRef(METRO.bounds);

  const draw = (): void => openEditor({ view: view.current });
  const select = useCallback(
    (zone?: AvoidZone): void => {
      setSelectedId(zone?.id);
      if (zone) flyTo(surroundingsOf(zone.shape));
      sheet.current?.collapse();
    },
    [flyTo],
  );

  return (
    <View style={styles.screen}>
      <ZonesMap
        camera={camera}
        insets={insets}
        routeLine={routeLine}
        selectedId={selectedId}
        onSelect={select}
        onViewportChange={({ bounds }) => (view.current = bounds)}
      />
      <MapCredits bottom={insets.bottom} />
      {trip && <TripBanner planning={planning} top={safeTop} />}
      {selected && <ZoneActions zone={selected} canChange={canChange} bottom={sheetHeight} />}
      <DockedSheet
        ref={sheet}
        restingHeight={sheetHeight}
        header={hasZones && <ZonesHeader onDraw={draw} />}
      >
        <ZoneList selectedId={selectedId} canChange={canChange} onSelect={select} onDraw={draw} />
      </DockedSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
