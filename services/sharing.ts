import { onSnapshot, query, where } from "firebase/firestore";
import {
  startShare,
  stopShare,
  updateShare,
  type ShareStart,
  type ShareUpdate,
} from "@/core/api/sharing";
import { fromDocument } from "@/core/documents";
import type { Refusal } from "@/core/refusal";
import { SHARE_FUNCTIONS } from "@/core/sharing/view";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

interface ShareListener {
  /** The time of the position that the viewer sees. */
  onPosition(at: number): void;
  onEnded(): void;
  onError(error: Refusal): void;
}

export interface SharingService {
  start(request: ShareStart): Promise<{ id: string; link: string }>;
  update(id: string, update: ShareUpdate): Promise<{ isLive: boolean }>;
  stop(id: string): Promise<void>;
  watch(id: string, userId: string, listener: ShareListener): Unsubscribe;
}

export function createSharingService(backend: Backend): SharingService {
  return {
    async start(request) {
      const { id, token } = await backend.call(startShare, request);
      return { id, link: `${backend.urlOf(SHARE_FUNCTIONS.page)}#${token}` };
    },
    update: (id, update) => backend.call(updateShare, { id, ...update }),
    stop: (id) => backend.call(stopShare, { id }),
    watch: (id, userId, listener) =>
      onSnapshot(
        query(
          backend.collection("sharePositions"),
          where("userId", "==", userId),
          where("sessionId", "==", id),
        ),
        { includeMetadataChanges: true },
        ({ docs: [position], metadata }) => {
          if (position) listener.onPosition(fromDocument<{ at: number }>(position).at);
          else if (!metadata.fromCache) listener.onEnded();
        },
        (error) => listener.onError(toRefusal(error)),
      ),
  };
}
