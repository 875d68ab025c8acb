import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ReportMap } from "@/components/reports/ReportMap";
import { Badge } from "@/components/ui/Badge";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { goBack, Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SheetHeader } from "@/components/ui/SheetHeader";
import type { Ruling } from "@/core/api/moderation";
import type { Report } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import { useRuling } from "@/hooks/moderation/useModerationQueue";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { FlaggedPhoto } from "./FlaggedPhoto";

export function ReportReview({ report }: { report: Report }): ReactElement {
  const { label, icon, tone } = REPORT_LOOKS[report.type];
  const now = useNow(MINUTE_MS);
  return (
    <Screen title="Flagged report" footer={<RulingButtons reportId={report.id} />}>
      <SheetHeader
        title={label}
        subtitle={`Reported ${formatAge(report.createdAt, now)}`}
        leading={<IconTile icon={icon} tone={tone} shape="tile" />}
        trailing={<Badge icon="flag" tone="danger" label={`${report.flags} flags`} />}
      />
      <Section>
        <Row icon="chatbubble-outline" label={report.note || "No note"} />
        <Row
          icon="people-outline"
          label={`Still there: ${report.confirmations} · Gone: ${report.dismissals}`}
        />
      </Section>
      <ReportMap report={report} />
      {report.photoUrl !== null && <FlaggedPhoto reportId={report.id} />}
    </Screen>
  );
}

function RulingButtons({ reportId }: { reportId: string }): ReactElement {
  const { mutate, error, isPending, isSuccess, variables: action } = useRuling(reportId);
  const [isAsking, setAsking] = useState(false);
  const rule = (chosen: Ruling["action"]): void => {
    setAsking(false);
    mutate(chosen, { onSuccess: goBack });
  };
  const shared = { isDisabled: isPending || isSuccess, style: styles.button };
  return (
    <>
      <ErrorBanner error={error} />
      <View style={styles.buttons}>
        <Button
          {...shared}
          label="Restore"
          icon="arrow-undo"
          kind="tinted"
          isBusy={isPending && action === "restore"}
          onPress={() => rule("restore")}
        />
        <Button
          {...shared}
          label="Hide"
          icon="eye-off"
          tone="danger"
          isBusy={isPending && action === "hide"}
          onPress={() => setAsking(true)}
        />
      </View>
      {isAsking && (
        <ConfirmSheet
          title="Hide this report?"
          detail="It stays off the map and out of routes for good."
          confirmLabel="Hide report"
          onConfirm={() => rule("hide")}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 12 },
  button: { flex: 1 },
});
