import type { SystemShare } from "@/services/systemShare";
import { showToast } from "@/store/toastStore";

/** A toast stands in for the share sheet. End-to-end tests read the link from `lastLink`. */
export const browserSystemShare: SystemShare & { lastLink?: string } = {
  async send(message) {
    const link = message.match(/http\S+/)?.[0];
    browserSystemShare.lastLink = link;
    showToast("A phone would offer this link to its apps.", {
      label: "Open",
      onPress: () => window.open(link),
    });
  },
};
