import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/shell/Logo";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Slides } from "@/components/welcome/Slides";
import { useGate } from "@/hooks/account/useGate";
import { GUTTER } from "@/lib/theme";

export default function WelcomeScreen(): ReactElement {
  const { requireSignIn } = useGate();
  const goOn = (): void => router.replace("/location");
  const footer = (
    <>
      <Button label="Sign in or create an account" onPress={() => requireSignIn(goOn)} />
      <Button label="Continue as guest" kind="tinted" onPress={goOn} />
    </>
  );
  return (
    <Screen kind="bare" scrolls={false} footer={footer}>
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="title">Ompad</Text>
      </View>
      <Slides />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: 10, padding: GUTTER },
});
