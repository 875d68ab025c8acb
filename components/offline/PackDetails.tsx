import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { sizeOf } from "@/core/pack/manifest";
import { MINUTE_MS } from "@/core/time";
import { useNow } from "@/hooks/useNow";
import { formatAge, formatDate } from "@/lib/format";
import { formatSize } from "@/lib/formatSize";
import type { InstalledPack } from "@/store/packStore";
import { useReportCacheStore } from "@/store/reportCacheStore";

interface Props extends InstalledPack {
  /** Left out while an update is downloading. */
  onDelete?: () => void;
}

export function PackDetails({ manifest, downloadedAt, onDelete }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const freshAt = useReportCacheStore((cache) => cache.freshAt);
  const now = useNow(MINUTE_MS);
  const size = formatSize(sizeOf(manifest.parts, "storedBytes"));
  return (
    <>
      <Section
        title="On this phone"
        footnote="Ompad switches to this map when it loses its connection. Zones and reports are saved whenever the app is open and online."
      >
        <Row label="Downloaded" value={formatDate(downloadedAt)} />
        <Row label="Space used" value={size} />
        <Row
          label="Zones and reports"
          value={freshAt === null ? "not saved yet" : formatAge(freshAt, now)}
        />
      </Section>
      {onDelete && (
        <Section>
          <Row
            icon="trash-outline"
            label="Delete offline map"
            isDestructive
            onPress={() => setAsking(true)}
          />
        </Section>
      )}
      {isAsking && onDelete && (
        <ConfirmSheet
          title="Delete the offline map?"
          detail={`This frees ${size}. The map, search and routes will need a connection again.`}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
