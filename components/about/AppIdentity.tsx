import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/shell/Logo";
import { Text } from "@/components/ui/Text";

export function AppIdentity(): ReactElement {
  return (
    <View style={styles.identity}>
      <Logo size={64} />
      <View style={styles.words}>
        <Text variant="title">Ompad</Text>
        <Text ink="muted">Afrikaans for a detour</Text>
        <Text variant="caption" ink="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 16 },
  words: { flex: 1 },
});
