import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

export function ReportNote({ note }: { note: string }): ReactElement | null {
  if (note.trim() === "") return null;
  return (
    <Card style={styles.note}>
      <Text>{note}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 12 },
});
