import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TripStats } from "@/components/history/TripStats";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { SheetHeader } from "@/components/ui/SheetHeader";
import type { Drive } from "@/core/guidance/drive";
import { figuresOf } from "@/core/history/trip";
import { useBackButton } from "@/hooks/useBackButton";
import { endDrive } from "@/tasks/drive/ending";

export function ArrivalCard({ drive }: { drive: Drive }): ReactElement {
  useBackButton(endDrive);
  return (
    <View aria-live="polite" style={styles.card}>
      <SheetHeader
        title="You've arrived"
        subtitle={drive.destination.name}
        leading={<IconTile icon="flag" tone="success" shape="tile" />}
      />
      <TripStats {...figuresOf(drive)} />
      <Button label="Done" onPress={endDrive} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingTop: 8 },
});
