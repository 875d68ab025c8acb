import { divIcon, map as createMap, marker, type LatLngTuple, type Marker } from "leaflet";
import type { LngLat } from "@/core/geo/types";
import { MIN_ZOOM, STREET_ZOOM } from "@/core/pack/tiles";
import type { LiveView } from "@/core/sharing/view";
import { element } from "./element";
import { StreetLayer } from "./streetLayer";

const FOLLOW_ZOOM = 15;
const PIN_POINTS = 36;
const TRIP_MARGIN_POINTS = 72;

export interface DriveMap {
  show(view: LiveView): void;
  remove(): void;
}

const toLatLng = ([lng, lat]: LngLat): LatLngTuple => [lat, lng];

/** Follows the driver until the viewer looks elsewhere. */
export function openDriveMap(start: LngLat): DriveMap {
  const center = toLatLng(start);
  const map = createMap(element("map"), {
    center,
    zoom: FOLLOW_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: STREET_ZOOM + 1,
    zoomControl: false,
    attributionControl: false,
  });
  const streets = new StreetLayer().addTo(map);
  const [driverFace, wholeTrip] = [element("driver"), element("whole-trip")];
  const destination = pin(element("destination"), center);
  const driver = pin(driverFace, center).setZIndexOffset(1000).addTo(map);
  const resizing = new ResizeObserver(() => map.invalidateSize());
  resizing.observe(map.getContainer());
  map.on("unload", () => resizing.disconnect());

  let isFollowing = true;
  map.on("dragstart", () => (isFollowing = false));
  element("follow").onclick = () => {
    isFollowing = true;
    map.setView(driver.getLatLng(), STREET_ZOOM);
  };
  wholeTrip.onclick = () => {
    isFollowing = false;
    const bounds = driver.getLatLng().toBounds(0).extend(destination.getLatLng());
    map.fitBounds(bounds, {
      padding: [TRIP_MARGIN_POINTS, TRIP_MARGIN_POINTS],
      maxZoom: STREET_ZOOM,
    });
  };

  return {
    show({ position, trip }) {
      streets.fillGaps();
      driver.setLatLng(toLatLng(position.at));
      driverFace.style.transform = `rotate(${position.headingDeg ?? 0}deg)`;
      driverFace.classList.toggle("has-heading", position.headingDeg !== null);
      if (isFollowing) map.panTo(driver.getLatLng());

      wholeTrip.hidden = !trip;
      if (trip) destination.setLatLng(toLatLng(trip.destination.at)).addTo(map);
      else destination.remove();
    },
    remove: () => map.remove(),
  };
}

function pin(face: HTMLElement, at: LatLngTuple): Marker {
  const icon = divIcon({ html: face, className: "", iconSize: [PIN_POINTS, PIN_POINTS] });
  return marker(at, { icon, interactive: false, keyboard: false });
}
