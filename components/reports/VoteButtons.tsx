import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { Vote } from "@/core/reports/types";
import type { Voting } from "@/hooks/reports/useReportVote";

const OWN_VOTE_WORDS: Record<Vote, string> = {
  still: "You said it's still there",
  gone: "You said it's gone",
  flag: "You flagged this report",
};

export function VoteButtons({ voting }: { voting: Voting }): ReactElement {
  const { role, ownVote, sendingVote } = voting;
  const casts = (
    vote: Vote,
  ): Pick<ComponentProps<typeof Button>, "isBusy" | "isDisabled" | "onPress"> => ({
    isBusy: sendingVote === vote,
    isDisabled: role !== "voter" || sendingVote !== null,
    onPress: () => voting.vote(vote),
  });
  const question = ownVote ? OWN_VOTE_WORDS[ownVote] : "Is it still there?";

  return (
    <View style={styles.votes}>
      <ErrorBanner error={voting.error} />
      <Text aria-live="polite" variant="overline" ink="muted" style={styles.question}>
        {role === "offline" ? "Voting needs a connection" : question}
      </Text>
      <View style={styles.pair}>
        <Button
          {...casts("still")}
          label="Still there"
          icon="thumbs-up"
          kind={ownVote === "still" ? "filled" : "tinted"}
          style={styles.half}
        />
        <Button
          {...casts("gone")}
          label="Gone"
          icon="thumbs-down"
          kind={ownVote === "gone" ? "filled" : "tinted"}
          style={styles.half}
        />
      </View>
      {ownVote !== "flag" && (
        <Button
          {...casts("flag")}
          label="Flag as false or abusive"
          icon="flag-outline"
          kind="plain"
          tone="muted"
          size="small"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  votes: { gap: 8 },
  question: { marginHorizontal: 4 },
  pair: { flexDirection: "row", gap: 8 },
  half: { flex: 1 },
});
