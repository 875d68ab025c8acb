import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FlaggedReport } from "@/components/moderation/FlaggedReport";
import { ModeratorsOnly } from "@/components/moderation/ModeratorsOnly";

export default function FlaggedReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModeratorsOnly>
      <FlaggedReport id={id} />
    </ModeratorsOnly>
  );
}
