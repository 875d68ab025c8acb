import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost for good. */
export function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  cancelLabel = "Cancel",
  isBusy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text ink="muted" style={styles.detail}>
        {detail}
      </Text>
      <View style={styles.buttons}>
        <Button label={confirmLabel} tone="danger" isBusy={isBusy} onPress={onConfirm} />
        <Button label={cancelLabel} kind="tinted" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { marginHorizontal: 4 },
  buttons: { gap: 8 },
});
