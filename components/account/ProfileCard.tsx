import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { useColors } from "@/hooks/useColors";
import { GUTTER, RADIUS } from "@/lib/theme";

export function ProfileCard(): ReactElement {
  const { user, membership } = useAccount();
  const { accent } = useColors();
  if (!user) return <GuestCard />;
  return (
    <Card style={[styles.card, styles.line]}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: accent }]}>
        <Text variant="title" ink="onTone">
          {user.email[0].toUpperCase()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <View style={styles.badges}>
          {membership === "premium" ? (
            <Badge label="Premium" icon="sparkles" />
          ) : (
            <Badge label="Free" tone="muted" />
          )}
          {user.role === "moderator" && <Badge label="Moderator" tone="success" />}
        </View>
      </View>
    </Card>
  );
}

function GuestCard(): ReactElement {
  const { requireSignIn } = useGate();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={[styles.avatar, { backgroundColor: useColors().fill }]}>
          <Icon name="person" size={26} ink="muted" />
        </View>
        <View style={styles.words}>
          <Text variant="subheading">Driving as a guest</Text>
          <Text variant="caption" ink="muted">
            Sign in to report hazards and vote on reports.
          </Text>
        </View>
      </View>
      <Button label="Sign in or create an account" onPress={requireSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GUTTER, padding: GUTTER },
  line: { flexDirection: "row", alignItems: "center", gap: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  words: { flex: 1, gap: 4 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
