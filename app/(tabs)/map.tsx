import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { HomeMap } from "@/components/home/HomeMap";
import { useHomeLayout } from "@/components/home/layout";
import { MapButtons } from "@/components/home/MapButtons";
import { SearchCard } from "@/components/home/SearchCard";
import { TopSlot } from "@/components/home/TopSlot";
import { MapCredits } from "@/components/map/MapCredits";
import { ReportSheets } from "@/components/reports/ReportSheets";
import { RiskKey } from "@/components/risk/RiskKey";
import { RouteSheet } from "@/components/route/RouteSheet";
import { StartBar } from "@/components/route/StartBar";
import { TripCard } from "@/components/route/TripCard";
import { useHomeCamera } from "@/hooks/map/useHomeCamera";
import { useMapMessage } from "@/hooks/map/useMapMessage";
import { useRouteOptions } from "@/hooks/route/useRouteOptions";
import { GUTTER } from "@/lib/theme";

export default function MapScreen(): ReactElement {
  const options = useRouteOptions();
  const isTripOpen = options.status !== "closed";
  const planned = options.status === "planned" ? options : undefined;
  const message = useMapMessage();
  const { cardTop, insets } = useHomeLayout(options, message !== null);
  const { camera, recentre } = useHomeCamera(planned?.plan);

  return (
    <>
      <View style={styles.map}>
        <HomeMap camera={camera} insets={insets} planned={planned} />
        <MapCredits bottom={insets.bottom} />
        <TopSlot top={cardTop} message={message}>
          {isTripOpen ? <TripCard /> : <SearchCard />}
        </TopSlot>
        {isTripOpen ? (
          <RouteSheet options={options} restingHeight={insets.bottom} />
        ) : (
          <>
            <View style={styles.key}>
              <RiskKey />
            </View>
            <MapButtons onRecentre={recentre} />
          </>
        )}
      </View>
      {planned && <StartBar planned={planned} />}
      <ReportSheets />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  key: { position: "absolute", left: GUTTER, bottom: 36 },
});
