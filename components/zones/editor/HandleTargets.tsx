import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { memo, useRef, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { boundsContain } from "@/core/geo/bounds";
import type { Edit } from "@/core/zones/editor";
import { nearestHandle, type Handle } from "@/core/zones/handles";
import { projectionOf, type ScreenPoint } from "@/core/zones/projection";
import { TOUCH_TARGET } from "@/lib/theme";
import type { MapViewport } from "@/providers/map";
import { handleLabel } from "./handlePins";

const REACH = TOUCH_TARGET / 2;
// A finger wanders this many points in what is meant as a tap.
const TAP_SLOP = 4;

const NUDGES: Record<string, ScreenPoint> = {
  "Move north": { x: 0, y: -REACH },
  "Move east": { x: REACH, y: 0 },
  "Move south": { x: 0, y: REACH },
  "Move west": { x: -REACH, y: 0 },
};
const SCREEN_READER_ACTIONS = [
  { name: "activate" },
  ...Object.keys(NUDGES).map((name) => ({ name, label: name })),
];

interface Props {
  /** These must stay the same throughout a drag, since a touch ends with the view it began on. */
  handles: Handle[];
  viewport: MapViewport;
  isMapMoving: boolean;
  edit: (edit: Edit) => void;
}

/**
 * An unseen target over each handle. The map draws the handles, because views would trail it.
 * A touch on a target never reaches the map, and every other touch does, so no gestures compete.
 */
export const HandleTargets = memo(function HandleTargets(props: Props): ReactElement {
  const { handles, viewport, isMapMoving, edit } = props;
  const { bounds, width, height } = viewport;
  const projection = projectionOf(viewport);
  const held = useRef<{ handle: Handle; from: ScreenPoint; hasMoved: boolean }>(null);

  const dragBy = (handle: Handle, by: ScreenPoint): void => {
    const { x, y } = projection.toScreen(handle.at);
    const within = (value: number, most: number): number => Math.min(Math.max(value, 1), most - 1);
    const to = projection.toMap({ x: within(x + by.x, width), y: within(y + by.y, height) });
    edit({ type: "drag", handle, to });
  };

  const grab = ({ nativeEvent: touch }: GestureResponderEvent, left: number, top: number): void => {
    const finger = { x: left + touch.locationX, y: top + touch.locationY };
    const handle = nearestHandle(handles, finger, projection);
    held.current = { handle, from: { x: touch.pageX, y: touch.pageY }, hasMoved: false };
    void impactAsync(ImpactFeedbackStyle.Light);
  };

  const cancel = (): void => {
    held.current = null;
    edit({ type: "cancelDrag" });
  };

  const move = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    if (!held.current) return;
    // A second finger means a pinch that happened to start on a handle.
    if (touch.touches.length > 1) return cancel();
    const by = { x: touch.pageX - held.current.from.x, y: touch.pageY - held.current.from.y };
    held.current.hasMoved ||= Math.hypot(by.x, by.y) > TAP_SLOP;
    if (held.current.hasMoved) dragBy(held.current.handle, by);
  };

  const release = (): void => {
    if (!held.current) return;
    const { handle, hasMoved } = held.current;
    held.current = null;
    edit(hasMoved ? { type: "letGo" } : { type: "tapHandle", handle });
  };

  const act = (handle: Handle, actionName: string): void => {
    if (actionName === "activate") return edit({ type: "tapHandle", handle });
    dragBy(handle, NUDGES[actionName]);
    edit({ type: "letGo" });
  };

  const renderTarget = (handle: Handle): ReactElement => {
    const { x, y } = projection.toScreen(handle.at);
    const [left, top] = [x - REACH, y - REACH];
    return (
      <View
        key={handleLabel(handle)}
        accessible
        role="button"
        aria-label={`Move ${handleLabel(handle).toLowerCase()}`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => act(handle, nativeEvent.actionName)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => grab(event, left, top)}
        onResponderMove={move}
        onResponderRelease={release}
        onResponderTerminate={cancel}
        style={[styles.target, { left, top }]}
      />
    );
  };

  return (
    <View style={[styles.layer, styles.passesTouches]}>
      <View style={[{ width, height }, isMapMoving ? styles.inert : styles.passesTouches]}>
        {handles.filter(({ at }) => boundsContain(bounds, at)).map(renderTarget)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // A map that is resized keeps its centre, so the targets are laid out from there.
  layer: { ...StyleSheet.absoluteFillObject, alignItems: "center", justifyContent: "center" },
  passesTouches: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  target: { position: "absolute", width: TOUCH_TARGET, height: TOUCH_TARGET },
});
