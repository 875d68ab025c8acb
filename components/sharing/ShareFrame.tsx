import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useShareStore } from "@/store/shareStore";
import { ShareBar } from "./ShareBar";

/** Wraps every screen, so that an active share is always visible. */
export function ShareFrame({ children }: { children: ReactNode }): ReactElement {
  const share = useShareStore((shares) => shares.share);
  const hasBar = share !== null;
  const insets = useSafeAreaInsets();
  // The bar already keeps clear of the status bar, so the screens under it need not.
  const innerInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  return (
    <View style={styles.fill}>
      {share && <ShareBar share={share} />}
      <SafeAreaInsetsContext value={innerInsets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
