import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { ToggleRow } from "@/components/ui/Toggle";
import type { Alert } from "@/core/alerts/alert";
import type { ReactElement } from "react";
import { SAMPLE_INCIDENT_ID } from "../seed/sampleReports";
import type { FakePush } from "../standIns/push";

const TEST_ALERT: Alert = {
  reportId: SAMPLE_INCIDENT_ID,
  type: "incident",
  title: "Incident about 3 km away",
  detail: "A test alert",
};

export function PushControls({ push }: { push: FakePush }): ReactElement {
  const { isRefused } = push.usePermission();
  return (
    <Section title="Push">
      <ToggleRow label="Refuse notifications" isOn={isRefused} onChange={push.setRefused} />
      <Row label="Receive a test alert" onPress={() => push.emit(TEST_ALERT)} />
      <Row label="Tap one on the lock screen" onPress={() => push.tap(TEST_ALERT)} />
    </Section>
  );
}
