import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { LngLat } from "@/core/geo/types";
import type { Handle } from "@/core/zones/handles";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import { PIN_RING, RADIUS, withOpacity, type Tone } from "@/lib/theme";
import type { MapPin } from "@/providers/map";

type HandleState = "resting" | "selected" | "held";

interface Look {
  side: number;
  icon?: IconName;
  isHollow?: boolean;
  tone?: Tone;
  /** The width of the glow around it. */
  halo?: number;
}

const LOOKS: Record<Handle["kind"], Look> = {
  centre: { side: 32, icon: "move" },
  edge: { side: 24 },
  corner: { side: 22 },
  midpoint: { side: 14, isHollow: true },
};

// A held handle's halo shows around the finger that hides it.
const HALOS: Record<HandleState, number> = { resting: 0, selected: 9, held: 24 };

export function handleLabel({ kind, index }: Handle): string {
  const labels = {
    centre: "Centre",
    edge: "Edge",
    corner: `Corner ${index + 1}`,
    midpoint: `Midpoint after corner ${index}`,
  };
  return labels[kind];
}

export function handlePin(handle: Handle, state: HandleState): MapPin {
  return {
    id: `${handle.kind}-${handle.index}-${state}`,
    at: handle.at,
    label: handleLabel(handle),
    face: <HandleFace {...LOOKS[handle.kind]} halo={HALOS[state]} />,
  };
}

export function crossingPin(at: LngLat): MapPin {
  const face = <HandleFace side={26} icon="close" tone="danger" />;
  return { id: "crossing", at, label: "Edges cross here", face };
}

function HandleFace({ side, icon, isHollow, tone = "zone", halo = 0 }: Look): ReactElement {
  const color = useColors()[tone];
  const paint = isHollow
    ? { backgroundColor: PIN_RING, borderColor: color }
    : { backgroundColor: color, borderColor: PIN_RING };
  const glow = { padding: Math.max(halo, 1), backgroundColor: withOpacity(color, 0.3) };
  return (
    <View collapsable={false} style={[styles.round, glow]}>
      <View style={[styles.round, styles.disc, { width: side, height: side }, paint]}>
        {icon && <Icon name={icon} size={16} ink="onTone" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill },
  disc: { alignItems: "center", justifyContent: "center", borderWidth: 2.5 },
});
