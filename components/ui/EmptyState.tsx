import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import type { Action, IconName } from "@/lib/message";
import type { Tone } from "@/lib/theme";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  action?: Action;
}

/** Stands in for content that is empty, gated or failed, and says what to do next. */
export function EmptyState({ icon, tone, title, detail, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} shape="halo" />
      <Text role="heading" variant="title" isCentred>
        {title}
      </Text>
      {detail !== undefined && (
        <Text ink="muted" isCentred style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.state}>
      <ActivityIndicator size="large" color={useColors().accent} />
      <Text ink="muted" isCentred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 12 },
  detail: { maxWidth: 300 },
  action: { alignSelf: "stretch", marginTop: 8 },
});
