import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Sheet } from "@/components/ui/Sheet";
import { SECOND_MS } from "@/core/time";
import { FILING_WORDS, filingToast, type SendOutcome } from "@/lib/filingWords";
import { closeReportSheets } from "@/store/reportSheetStore";

const SHOWN_MS = 4 * SECOND_MS;

export function ThanksSheet({ outcome }: { outcome: SendOutcome }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(filingToast(outcome));
    const timer = setTimeout(closeReportSheets, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  const { title, detail } = FILING_WORDS[outcome];
  const tile =
    outcome === "queued" ? (
      <IconTile icon="cloud-upload" shape="tile" />
    ) : (
      <IconTile icon="checkmark-circle" tone="success" shape="tile" />
    );
  return (
    <Sheet title={title} subtitle={detail} leading={tile} onClose={closeReportSheets} isOverMap>
      <Button label="Done" kind="tinted" onPress={closeReportSheets} />
    </Sheet>
  );
}
