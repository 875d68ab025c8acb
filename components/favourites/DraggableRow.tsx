import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/hooks/useColors";
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET, withOpacity } from "@/lib/theme";

const SLIDE = { duration: 160 };
const MOVES = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface Props {
  name: string;
  /** Its place in the saved order. */
  index: number;
  /** Its place on screen, which differs while a row is being dragged. */
  slot: number;
  lastSlot: number;
  height: number;
  isHeld: boolean;
  onHover: (slot: number | null) => void;
  onMove: (slot: number) => void;
  children: ReactNode;
}

/** A row with a handle to drag it by. It lies at its slot, in a parent as tall as all the rows. */
export function DraggableRow({
  name,
  index,
  slot,
  lastSlot,
  height,
  isHeld,
  onHover,
  onMove,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const top = useSharedValue(slot * height);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  useEffect(() => {
    if (!isHeld) top.set(withTiming(slot * height, SLIDE));
  }, [top, slot, height, isHeld]);

  const slotAfter = (rows: number): number => Math.min(lastSlot, Math.max(0, index + rows));
  const moveBy = (rows: number): void => {
    const target = Math.round(slotAfter(rows));
    if (target !== index) onMove(target);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onHover(index))
    .onUpdate(({ translationY }) => {
      const reached = slotAfter(translationY / height);
      top.set(reached * height);
      onHover(Math.round(reached));
    })
    .onEnd(({ translationY }, isDropped) => isDropped && moveBy(translationY / height))
    .onFinalize(() => onHover(null));
  const act = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moveBy(nativeEvent.actionName === "moveUp" ? -1 : 1);

  return (
    <Animated.View
      style={[
        styles.row,
        { height, backgroundColor: colors.card },
        isHeld && styles.held,
        position,
      ]}
    >
      {slot > 0 && !isHeld && (
        <View style={[styles.hairline, { backgroundColor: withOpacity(colors.outline, 0.6) }]} />
      )}
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          aria-label={`Reorder ${name}`}
          accessibilityActions={MOVES}
          onAccessibilityAction={act}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={24} ink="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, flexDirection: "row", borderRadius: RADIUS.list },
  held: { zIndex: 1, boxShadow: FLOATING_SHADOW },
  hairline: { position: "absolute", left: 16, right: 0, height: StyleSheet.hairlineWidth },
  content: { flex: 1, justifyContent: "center" },
  handle: { width: TOUCH_TARGET, paddingRight: 8, alignItems: "center", justifyContent: "center" },
});
