import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import { ToggleRow } from "@/components/ui/Toggle";
import type { LngLat } from "@/core/geo/types";
import type { ReactElement } from "react";
import { RONDEBOSCH, useSimulation, type SimulatedLocation } from "../standIns/location";

const WORCESTER: LngLat = [19.4485, -33.6465];
const SPEEDS_KMH = ["0", "30", "60", "120"];
const PERMISSIONS = ["granted", "askable", "blocked"] as const;

export function LocationControls({ location }: { location: SimulatedLocation }): ReactElement {
  const { speedKmh, hasSignal, permission, answer, allowsBackground } = useSimulation();
  return (
    <>
      <Section title="Drive (km/h)">
        <Segmented
          options={SPEEDS_KMH}
          chosen={String(speedKmh)}
          onChoose={(kmh) => location.setSpeed(Number(kmh))}
        />
        <Row label="Skip a minute" onPress={() => location.skip(60)} />
        <Row label="Miss the next turn" onPress={location.missTurn} />
        <Row label="Return to the route" onPress={location.followRoute} />
        <ToggleRow
          label="Lose GPS"
          isOn={!hasSignal}
          onChange={(isLost) => location.set({ hasSignal: !isLost })}
        />
      </Section>
      <Section title="Position">
        <Row label="Move to Rondebosch" onPress={() => location.moveTo(RONDEBOSCH)} />
        <Row label="Move outside the metro" onPress={() => location.moveTo(WORCESTER)} />
      </Section>
      <Section title="Location permission">
        <Segmented
          options={PERMISSIONS}
          chosen={permission}
          onChoose={(chosen) => location.set({ permission: chosen })}
        />
        <ToggleRow
          label="Refuse when asked"
          isOn={answer !== "granted"}
          onChange={(refuses) => location.set({ answer: refuses ? "askable" : "granted" })}
        />
        <ToggleRow
          label="Refuse in the background"
          isOn={!allowsBackground}
          onChange={(refuses) => location.set({ allowsBackground: !refuses })}
        />
      </Section>
    </>
  );
}
