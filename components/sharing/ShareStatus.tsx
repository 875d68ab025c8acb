import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SEND_EVERY_MS } from "@/core/sharing/rules";
import { useAllowBackground, useSendLink } from "@/hooks/sharing/useShareActions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { formatAge, formatClock } from "@/lib/format";
import type { ActiveShare } from "@/store/shareStore";

interface Props {
  share: ActiveShare;
  onStop: () => void;
}

export function ShareStatus({ share, onStop }: Props): ReactElement {
  const now = useNow(SEND_EVERY_MS);
  const isOnline = useIsOnline();
  const sendLink = useSendLink();
  const allowBackground = useAllowBackground();
  return (
    <>
      <Section>
        <Row icon="navigate" label="Position sent" value={formatAge(share.seenAt, now)} />
        <Row
          icon="time"
          label={share.hasArrived ? "Ends at" : "Ends at the latest"}
          value={formatClock(share.expiresAt)}
        />
      </Section>
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          tone="warning"
          title="No connection"
          detail="Your link shows your last position until you're back online."
        />
      )}
      {!share.worksInBackground && (
        <Banner
          icon="pause-circle"
          tone="warning"
          title="Sharing pauses in the background"
          detail="Keep Ompad on screen, or allow location all the time."
          action={{ label: "Allow", onPress: allowBackground }}
        />
      )}
      <View style={styles.buttons}>
        <Button label="Send link" icon="share-social" onPress={() => sendLink(share.link)} />
        <Button label="Stop sharing" kind="tinted" tone="danger" onPress={onStop} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});
