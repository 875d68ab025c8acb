import { usePathname } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ReportDetail } from "@/components/reports/ReportDetail";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { useAccount } from "@/hooks/useAccount";
import { useAlertMessage } from "@/hooks/useAlertMessage";
import { GUTTER } from "@/lib/theme";
import { closeAlert, dismissAlert, useShownAlertStore } from "@/store/alertStore";

/** Shows an alert over whichever screen is open, and its report once tapped. */
export function AlertBanner(): ReactElement | null {
  const message = useAlertMessage();
  const opened = useShownAlertStore((alerts) => alerts.opened);
  const top = useSafeAreaInsets().top + 8;
  // Navigation shows the alert itself, where it covers no manoeuvre.
  const isNavigating = usePathname() === "/drive";
  if (!useAccount().user) return null;

  return (
    <>
      {message && !isNavigating && (
        <Animated.View
          entering={FadeInUp}
          role="alert"
          aria-live="assertive"
          style={[styles.banner, { top }]}
        >
          <Card isFloating>
            <Row
              leading={<IconTile icon={message.icon} tone={message.tone} shape="tile" />}
              label={message.title}
              detail={message.detail}
              trailing={
                <IconButton label="Dismiss" icon="close" kind="filled" onPress={dismissAlert} />
              }
              onPress={message.action?.onPress}
            />
          </Card>
        </Animated.View>
      )}
      {opened && (
        <ReportDetail
          key={opened.reportId}
          reportId={opened.reportId}
          type={opened.type}
          onClose={closeAlert}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: GUTTER, right: GUTTER },
});
