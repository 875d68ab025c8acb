import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Logo } from "@/components/shell/Logo";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FONTS } from "@/lib/theme";

export function SearchCard(): ReactElement {
  return (
    <Card isFloating>
      <Touchable onPress={() => router.push("/search")} style={styles.row}>
        <Logo size={32} />
        <Text variant="subheading" ink="muted" style={styles.prompt}>
          Where to?
        </Text>
        <Icon name="search" ink="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10, paddingRight: 16 },
  prompt: { flex: 1, fontFamily: FONTS.medium },
});
