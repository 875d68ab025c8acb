import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { Report } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { closeReportSheets, openReportView } from "@/store/reportSheetStore";
import { TypeTile } from "./TypeTile";

/** The reports that share one pin. */
export function ReportListSheet({ reports }: { reports: Report[] }): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <Sheet title={`${reports.length} reports here`} onClose={closeReportSheets} isOverMap>
      <Section>
        {reports.map((report) => (
          <Row
            key={report.id}
            leading={<TypeTile type={report.type} shape="disc" />}
            label={REPORT_LOOKS[report.type].label}
            detail={`Reported ${formatAge(report.createdAt, now)}`}
            onPress={() => openReportView({ kind: "report", report })}
          />
        ))}
      </Section>
    </Sheet>
  );
}
