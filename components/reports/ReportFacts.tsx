import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import type { Report } from "@/core/reports/types";
import { countOf } from "@/core/wording";
import { useServices } from "@/providers/services";
import { ReportNote } from "./ReportNote";
import { ReportPhoto } from "./ReportPhoto";

export function ReportFacts({ report, now }: { report: Report; now: number }): ReactElement {
  const { reports } = useServices();
  const { confirmations, dismissals, expiresAt, note, photoUrl } = report;
  return (
    <>
      <View style={styles.badges}>
        {confirmations > 0 ? (
          <Badge
            icon="checkmark-circle"
            tone="success"
            label={countOf(confirmations, "confirmation")}
          />
        ) : (
          <Badge icon="help-circle-outline" tone="muted" label="Not confirmed" />
        )}
        {dismissals > 0 && (
          <Badge icon="close-circle-outline" tone="muted" label={`${dismissals} said gone`} />
        )}
        <Badge
          icon="time-outline"
          tone="muted"
          label={`${formatDistanceStrict(expiresAt, now)} left`}
        />
      </View>
      <ReportNote note={note} />
      {photoUrl !== null && <ReportPhoto uri={reports.photoAddress(photoUrl)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
