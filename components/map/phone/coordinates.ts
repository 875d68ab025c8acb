import type { LatLng, Region } from "react-native-maps";
import { centreOf } from "@/core/geo/bounds";
import type { Bounds, LngLat } from "@/core/geo/types";

export function toLatLng([longitude, latitude]: LngLat): LatLng {
  return { latitude, longitude };
}

export function fromLatLng({ latitude, longitude }: LatLng): LngLat {
  return [longitude, latitude];
}

export function toRegion(bounds: Bounds): Region {
  const [west, south, east, north] = bounds;
  return {
    ...toLatLng(centreOf(bounds)),
    longitudeDelta: east - west,
    latitudeDelta: north - south,
  };
}
