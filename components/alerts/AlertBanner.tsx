import { usePathname } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ReportDetail } from "@/components/reports/ReportDetail";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAccount } from "@/hooks/account/useAccount";
import { useAlertMessage } from "@/hooks/alerts/useAlertMessage";
import { useColors } from "@/hooks/useColors";
import type { Message } from "@/lib/message";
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
          <AlertCard {...message} />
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

/** Filled with its tone, so that it stands out from the cards of any screen under it. */
function AlertCard({ icon, tone, title, detail, action }: Message): ReactElement {
  const backgroundColor = useColors()[tone];
  return (
    <Card isFloating style={[styles.line, styles.card, { backgroundColor }]}>
      <Touchable onPress={action?.onPress} style={[styles.line, styles.message]}>
        <Icon name={icon} size={26} ink="onTone" />
        <View style={styles.words}>
          <Text variant="label" ink="onTone">
            {title}
          </Text>
          <Text variant="caption" ink="onTone">
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton label="Dismiss" icon="close" ink="onTone" onPress={dismissAlert} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: GUTTER, right: GUTTER },
  line: { flexDirection: "row", alignItems: "center" },
  card: { paddingRight: 4 },
  message: { flex: 1, gap: 10, paddingLeft: 12, paddingVertical: 14 },
  words: { flex: 1 },
});
