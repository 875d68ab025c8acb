import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SHARE_DURATIONS, type ShareDuration } from "@/core/sharing/rules";
import { useStartShare } from "@/hooks/sharing/useShareActions";
import { useIsOnline } from "@/hooks/useIsOnline";

const LABELS: Record<ShareDuration, string> = {
  "30min": "30 minutes",
  "1h": "1 hour",
  "2h": "2 hours",
  untilArrival: "Until I arrive",
};

export function ShareSetup(): ReactElement {
  const [chosen, setChosen] = useState<ShareDuration>("untilArrival");
  const start = useStartShare();
  const isOnline = useIsOnline();
  return (
    <>
      <View role="radiogroup" aria-label="How long to share" style={styles.choices}>
        {SHARE_DURATIONS.map((duration) => {
          const isChosen = duration === chosen;
          return (
            <ChoiceCard
              key={duration}
              isChosen={isChosen}
              onChoose={() => setChosen(duration)}
              style={styles.choice}
            >
              <Icon
                name={isChosen ? "radio-button-on" : "radio-button-off"}
                ink={isChosen ? "accent" : "muted"}
              />
              <Text variant="label" style={styles.label}>
                {LABELS[duration]}
              </Text>
            </ChoiceCard>
          );
        })}
      </View>
      <Text variant="caption" ink="muted" style={styles.note}>
        Anyone with the link sees your position, destination and arrival time. It always closes 5
        minutes after you arrive. To keep sharing with the screen off, allow location all the time.
      </Text>
      {isOnline ? (
        <ErrorBanner error={start.error} />
      ) : (
        <Banner icon="cloud-offline" tone="warning" title="Sharing needs a connection" />
      )}
      <Button
        label="Start sharing"
        icon="share-social"
        isBusy={start.isPending}
        isDisabled={!isOnline}
        onPress={() => start.mutate(chosen)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  choice: {
    flexBasis: "45%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 56,
  },
  label: { flex: 1 },
  note: { marginHorizontal: 4 },
});
