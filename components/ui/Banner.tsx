import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { messageFor } from "@/core/refusal";
import { useColors } from "@/hooks/useColors";
import type { Message } from "@/lib/message";
import { tint } from "@/lib/theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props extends Message {
  /** For a banner that sits on a map. */
  isFloating?: boolean;
}

export function Banner({
  icon,
  tone,
  title,
  detail,
  action,
  onDismiss,
  isFloating = false,
}: Props): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <Card isFloating={isFloating} style={[styles.banner, !isFloating && { backgroundColor }]}>
      <Icon name={icon} ink={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.words}>
        <Text variant="captionStrong">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {action && <Button {...action} kind="plain" size="small" style={styles.action} />}
      {onDismiss && <IconButton label="Dismiss" icon="close" kind="filled" onPress={onDismiss} />}
    </Card>
  );
}

interface ErrorProps {
  /** Draws nothing while this is empty. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorProps): ReactElement | null {
  if (!error) return null;
  const action = onRetry && { label: "Retry", onPress: onRetry };
  return <Banner icon="alert-circle" tone="danger" title={messageFor(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", paddingLeft: 14, paddingRight: 4 },
  action: { maxWidth: 108 },
  words: { flex: 1, paddingHorizontal: 10, paddingVertical: 12 },
});
