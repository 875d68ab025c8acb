import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { AvoidZone } from "@/core/zones/types";
import { useOpenEditor } from "@/hooks/zones/useEditorLink";
import { useZoneActions } from "@/hooks/zones/useZoneActions";
import { GUTTER } from "@/lib/theme";
import { NameSheet } from "./NameSheet";

/** How much of the map the card covers, with the gap under it. */
export const ZONE_ACTIONS_HEIGHT = 82;

interface Props {
  zone: AvoidZone;
  canChange: boolean;
  bottom: number;
}

/** What can be done to the zone that the map has flown to. */
export function ZoneActions({ zone, canChange, bottom }: Props): ReactElement {
  const { rename, remove } = useZoneActions();
  const openEditor = useOpenEditor();
  const [isRenaming, setRenaming] = useState(false);
  const look = {
    kind: "plain",
    size: "small",
    isDisabled: !canChange,
    style: styles.button,
  } as const;
  return (
    <Card isFloating style={[styles.card, { bottom }]}>
      <Text variant="label" numberOfLines={1} isCentred style={styles.name}>
        {zone.name}
      </Text>
      <View style={styles.buttons}>
        <Button
          {...look}
          label="Edit"
          icon="create-outline"
          onPress={() => openEditor({ id: zone.id })}
        />
        <Button {...look} label="Rename" icon="text" onPress={() => setRenaming(true)} />
        <Button
          {...look}
          label="Delete"
          icon="trash-outline"
          tone="danger"
          onPress={() => remove(zone)}
        />
      </View>
      {isRenaming && (
        <NameSheet
          title="Rename zone"
          initialName={zone.name}
          onSave={(name) => {
            rename(zone, name);
            setRenaming(false);
          }}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", left: GUTTER, right: GUTTER, marginBottom: 8 },
  name: { paddingTop: 10, paddingHorizontal: GUTTER },
  buttons: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
