import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import type { Vote } from "@/core/reports/types";
import { useAccount } from "@/hooks/account/useAccount";
import { useGate } from "@/hooks/account/useGate";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/services";

export interface Voting {
  /** Authors don't vote, so nothing is offered until that is known. */
  role: "voter" | "author" | "unknown" | "offline";
  ownVote: Vote | null;
  sendingVote: Vote | null;
  error: unknown;
  vote: (vote: Vote) => void;
}

export function useReportVote(reportId: string): Voting {
  const { reports } = useServices();
  const { requireSignIn } = useGate();
  const userId = useAccount().user?.id;
  const isOnline = useIsOnline();
  const [castVote, setCastVote] = useState<Vote | null>(null);

  const involvement = useQuery({
    queryKey: ["reportInvolvement", reportId, userId],
    queryFn: userId && isOnline ? () => reports.readInvolvement(reportId, userId) : skipToken,
    retry: 2,
  });
  const voting = useMutation({
    mutationFn: (vote: Vote) => reports.vote(reportId, vote),
    onSuccess(_, vote) {
      void selectionAsync();
      setCastVote(vote);
    },
  });

  const roleOf = (): Voting["role"] => {
    if (!isOnline) return "offline";
    if (involvement.isLoading) return "unknown";
    return involvement.data?.isAuthor ? "author" : "voter";
  };
  return {
    role: roleOf(),
    ownVote: castVote ?? involvement.data?.vote ?? null,
    sendingVote: voting.isPending ? voting.variables : null,
    error: voting.isIdle ? involvement.error : voting.error,
    vote: (vote) => requireSignIn(() => voting.mutate(vote)),
  };
}
