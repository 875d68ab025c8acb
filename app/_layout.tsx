import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { AlertBanner } from "@/components/alerts/AlertBanner";
import { ShareFrame } from "@/components/sharing/ShareFrame";
import { AppFrame } from "@/components/shell/AppFrame";
import { BackgroundWork } from "@/components/shell/BackgroundWork";
import { useColors } from "@/hooks/useColors";
import { useStartup } from "@/hooks/useStartup";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const backgroundColor = useColors().page;
  if (!useStartup()) return null;
  return (
    <AppFrame>
      <StatusBar />
      <BackgroundWork />
      <ShareFrame>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
        <AlertBanner />
      </ShareFrame>
    </AppFrame>
  );
}
