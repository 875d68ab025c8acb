import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { distanceToM, nextStepIndex } from "@/core/guidance/outlook";
import type { Place } from "@/core/places/types";
import type { Step } from "@/core/routing/types";
import { formatDistance } from "@/core/wording";
import { useColors } from "@/hooks/useColors";
import { FLOATING_SHADOW, FONTS, RADIUS, withOpacity, type Tone } from "@/lib/theme";
import type { ActiveDrive } from "@/store/driveStore";
import { countdown, GLANCE_TEXT } from "./glance";
import { ManoeuvreArrow } from "./ManoeuvreArrow";

export function ManoeuvreBanner({ drive, guidance, rerouteProblem }: ActiveDrive): ReactElement {
  const { onTone } = useColors();
  const index = nextStepIndex(guidance);
  const [step, following] = [guidance.route.steps[index], guidance.route.steps.at(index + 1)];

  if (guidance.phase.kind === "offRoute") {
    const advice = rerouteProblem
      ? `You left it ${formatDistance(guidance.offM)} back`
      : "Finding a new way…";
    const icon = <Icon name="git-branch" size={36} ink="onTone" />;
    return (
      <Sign
        tone="danger"
        icon={icon}
        headline="Off route"
        road={advice}
        label={`Off route. ${advice}`}
      >
        {rerouteProblem !== null && <Then step={step} destination={drive.destination} />}
      </Sign>
    );
  }

  const distance = countdown(distanceToM(guidance, step.alongM));
  return (
    <Sign
      tone="accent"
      icon={<ManoeuvreArrow step={step} size={52} color={onTone} />}
      headline={distance}
      aside={step.roundabout && `Exit ${step.roundabout.exit}`}
      road={roadOf(step, drive.destination)}
      label={`${distance}: ${step.text}`}
    >
      {following && <Then step={following} destination={drive.destination} />}
    </Sign>
  );
}

function roadOf({ manoeuvre, road, text }: Step, destination: Place): string {
  if (manoeuvre === "arrive") return destination.name;
  return manoeuvre === "depart" ? text : road || text;
}

function Then({ step, destination }: { step: Step; destination: Place }): ReactElement {
  const { onTone } = useColors();
  return (
    <View
      accessible
      aria-label={`Then: ${step.text}`}
      style={[styles.then, { borderColor: withOpacity(onTone, 0.25) }]}
    >
      <Text {...GLANCE_TEXT} variant="subheading" ink="onTone">
        Then
      </Text>
      <ManoeuvreArrow step={step} size={24} color={onTone} />
      <Text
        {...GLANCE_TEXT}
        variant="subheading"
        ink="onTone"
        numberOfLines={1}
        style={styles.fill}
      >
        {roadOf(step, destination)}
      </Text>
    </View>
  );
}

interface SignProps {
  tone: Tone;
  icon: ReactElement;
  headline: string;
  aside?: string;
  road: string;
  /** For screen readers. */
  label: string;
  children?: ReactNode;
}

function Sign({ tone, icon, headline, aside, road, label, children }: SignProps): ReactElement {
  const colors = useColors();
  return (
    <View testID="manoeuvre" style={[styles.sign, { backgroundColor: colors[tone] }]}>
      <View accessible aria-label={label} style={styles.main}>
        <View style={[styles.tile, { backgroundColor: withOpacity(colors.onTone, 0.14) }]}>
          {icon}
        </View>
        <View style={styles.fill}>
          <View style={styles.top}>
            <Text {...GLANCE_TEXT} ink="onTone" style={styles.headline}>
              {headline}
            </Text>
            {aside !== undefined && (
              <Text {...GLANCE_TEXT} ink="onTone" style={styles.road}>
                {aside}
              </Text>
            )}
          </View>
          <Text {...GLANCE_TEXT} ink="onTone" numberOfLines={2} style={styles.road}>
            {road}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sign: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  main: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12, paddingRight: 16 },
  tile: {
    width: 68,
    height: 68,
    borderRadius: RADIUS.list,
    alignItems: "center",
    justifyContent: "center",
  },
  top: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  headline: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
    fontVariant: ["tabular-nums"],
  },
  road: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 24 },
  then: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
});
