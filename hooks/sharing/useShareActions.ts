import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { Linking } from "react-native";
import { toShareUpdate } from "@/core/api/sharing";
import { Refusal } from "@/core/refusal";
import { LONGEST_LIFE_MS, type ShareDuration } from "@/core/sharing/rules";
import { useServices } from "@/providers/services";
import { useConnectionStore } from "@/store/connectionStore";
import { currentJourney } from "@/store/driveStore";
import { usePositionStore } from "@/store/positionStore";
import { changeShare, closeShare, openShare } from "@/store/shareStore";
import { showError, showToast } from "@/store/toastStore";

export function useSendLink(): (link: string) => void {
  const { systemShare } = useServices();
  return (link) => void systemShare.send(`Follow my drive live on Ompad: ${link}`).catch(showError);
}

export function useStartShare(): UseMutationResult<void, Error, ShareDuration> {
  const { sharing, location } = useServices();
  const sendLink = useSendLink();
  return useMutation({
    async mutationFn(duration: ShareDuration) {
      const worksInBackground = await location.requestBackgroundPermission();
      const { fix } = usePositionStore.getState();
      if (!fix) throw new Refusal("unavailable", "Ompad hasn't found your position yet.");

      const now = Date.now();
      const update = toShareUpdate({ ...fix, journey: currentJourney() }, now);
      const { id, link } = await sharing.start({ ...update, duration });
      const expiresAt = now + LONGEST_LIFE_MS[duration];
      openShare({
        id,
        link,
        duration,
        expiresAt,
        hasArrived: false,
        worksInBackground,
        seenAt: now,
      });
      sendLink(link);
    },
  });
}

/** Once the phone has stopped asking, only its settings can allow it. */
export function useAllowBackground(): () => void {
  const { location } = useServices();
  async function allow(): Promise<void> {
    if (await location.requestBackgroundPermission()) changeShare({ worksInBackground: true });
    else await Linking.openSettings();
  }
  return () => void allow().catch(showError);
}

export function stopSharing(): void {
  closeShare();
  const { isOnline } = useConnectionStore.getState();
  showToast(
    isOnline ? "Sharing stopped" : "Sharing stopped. The link closes once you're back online.",
  );
}
