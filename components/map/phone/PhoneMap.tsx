import { useIsFocused } from "@react-navigation/native";
import { Fragment, useEffect, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, type LayoutRectangle } from "react-native";
import MapView, { type MapPressEvent } from "react-native-maps";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLatest } from "@/hooks/useLatest";
import { driverZIndex, NO_INSETS, type MapProps } from "@/providers/map";
import { initialView, measureViewport, moveCamera } from "./camera";
import { fromLatLng } from "./coordinates";
import { Areas, Lines, Pin, Pins } from "./layers";
import { TileLayer } from "./TileLayer";

/** The platform's own map: Apple Maps on iOS and Google Maps on Android. */
export function PhoneMap(props: MapProps): ReactElement | null {
  // Android detaches a covered map, and brings its lines and areas back in their first shapes.
  const isDetached = !useIsFocused() && Platform.OS === "android";
  return isDetached ? null : <NativeMap {...props} />;
}

function NativeMap(props: MapProps): ReactElement {
  const { camera, insets = NO_INSETS, driver, offlineTiles } = props;
  // iOS adds the safe area to a map's padding by itself.
  const addedPadding = Platform.select({ ios: useSafeAreaInsets().top, default: 0 });
  const padding = { ...insets, top: Math.max(0, insets.top - addedPadding), left: 0, right: 0 };
  const isFollowing = camera.kind === "follow";
  const map = useRef<MapView>(null);
  const moves = useRef(0);
  const [firstView] = useState(() => initialView(camera));
  const [isReady, setReady] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  // Google Maps throws if it is padded or asked to fit bounds before it has a size.
  const canMove = isReady && layout !== null;
  useEffect(() => {
    if (canMove && map.current) moveCamera(map.current, camera);
  }, [canMove, camera]);

  const reportViewport = async (): Promise<void> => {
    if (!canMove || !map.current) return;
    const movesBefore = moves.current;
    const viewport = await measureViewport(map.current, layout, insets);
    // A following camera never rests for long, so there a slightly old viewport has to do.
    if (moves.current === movesBefore || isFollowing) props.onViewportChange?.(viewport);
  };
  // A map that opens where it is wanted never moves, and so never comes to rest.
  const latestReporter = useLatest(reportViewport);
  useEffect(() => void latestReporter.current(), [latestReporter, isReady, layout]);

  const reportMove = (): void => {
    moves.current += 1;
    props.onMoveStart?.();
  };

  const reportTap = ({ nativeEvent }: MapPressEvent): void => {
    if (nativeEvent.action !== "marker-press") props.onTap?.(fromLatLng(nativeEvent.coordinate));
  };

  return (
    <MapView
      {...firstView}
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      mapPadding={canMove ? padding : undefined}
      // On iOS the tile layer hides the base map itself.
      mapType={offlineTiles && Platform.OS === "android" ? "none" : "standard"}
      showsTraffic={props.showsTraffic}
      // Without these, Apple Maps ignores a camera's heading and pitch.
      rotateEnabled={isFollowing}
      pitchEnabled={isFollowing}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onRegionChangeComplete={reportViewport}
      onRegionChangeStart={reportMove}
      // Apple Maps reports no drag while it scrolls, so there the touch itself is watched.
      {...Platform.select({
        ios: { onTouchMove: props.onPan },
        default: { onPanDrag: props.onPan },
      })}
      onPress={reportTap}
      // Google Maps reports a tap on one of its own labels apart from other taps.
      onPoiClick={({ nativeEvent }) => props.onTap?.(fromLatLng(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      {/* Apple Maps stacks overlays as they mount, so new tiles remount all that lies on them. */}
      <Fragment key={offlineTiles?.folder}>
        {offlineTiles && <TileLayer {...offlineTiles} />}
        <Areas areas={props.areas} />
        <Lines lines={props.lines} />
      </Fragment>
      <Pins pins={props.pins} />
      {driver && <Pin key={driver.id} pin={driver} zIndex={driverZIndex(props)} />}
    </MapView>
  );
}
