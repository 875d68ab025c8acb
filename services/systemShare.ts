import { Share } from "react-native";

export interface SystemShare {
  /** Opens the phone's share sheet. */
  send(message: string): Promise<void>;
}

export const phoneSystemShare: SystemShare = {
  async send(message) {
    await Share.share({ message });
  },
};
