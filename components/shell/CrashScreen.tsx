import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen kind="bare">
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        detail="Your zones, places and trips are not affected."
        action={{ label: "Try again", onPress: retry }}
      />
    </Screen>
  );
}
