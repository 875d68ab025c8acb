import { messageFor } from "@/core/refusal";
import type { Drawing } from "@/core/zones/drawing";
import type { Editor } from "@/core/zones/editor";
import type { ShapeProblem } from "@/core/zones/problems";
import { TOO_MANY_CORNERS } from "@/core/zones/schemas";
import type { DetourPreview } from "@/hooks/zones/useDetour";
import type { Message } from "@/lib/message";

const LOOKS = {
  hint: { icon: "hand-left-outline", tone: "muted" },
  problem: { icon: "alert-circle", tone: "danger" },
  offline: { icon: "cloud-offline", tone: "warning" },
  checking: { icon: "time-outline", tone: "muted" },
  none: { icon: "checkmark-circle", tone: "muted" },
  around: { icon: "git-branch", tone: "accent" },
  through: { icon: "information-circle", tone: "warning" },
  failed: { icon: "information-circle", tone: "warning" },
} satisfies Record<string, Pick<Message, "icon" | "tone">>;

interface Situation {
  editor: Editor;
  problem: ShapeProblem | null;
  saveError: Error | null;
  isOnline: boolean;
  isZoneOff: boolean;
  outcome: DetourPreview["outcome"];
}

/** The one thing that the driver most needs to know. */
export function editorStatus({
  editor,
  problem,
  saveError,
  isOnline,
  isZoneOff,
  outcome,
}: Situation): Message {
  if (!isOnline) {
    return say("offline", "No connection. Keep this open, and save once you're back online.");
  }
  if (saveError) return say("problem", `Not saved. ${messageFor(saveError)}`);
  if (editor.wasCornerRefused) return say("problem", TOO_MANY_CORNERS);
  if (problem) return say(problem.kind === "tooFewCorners" ? "hint" : "problem", problem.message);
  if (!outcome) return say("hint", hintFor(editor.drawing));
  return say(outcome.kind, isZoneOff ? `${outcome.text} The zone is off for now.` : outcome.text);
}

function say(look: keyof typeof LOOKS, title: string): Message {
  return { ...LOOKS[look], title };
}

function hintFor(drawing: Drawing): string {
  if (drawing.kind === "Circle") {
    return drawing.centre
      ? "Drag the centre to move the circle, or the dot on its edge to size it."
      : "Tap the map or search to place a circle.";
  }
  return drawing.corners.length > 0
    ? "Drag a corner to move it. Tap the map or pull a small dot to add one."
    : "Tap the map to add corners, one after another, around the area.";
}
