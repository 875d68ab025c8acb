import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { ZoneEditor } from "@/components/zones/editor/ZoneEditor";
import { useEditorStart } from "@/hooks/zones/useEditorLink";

// From iOS 26 a swipe anywhere goes back, which would take over a handle dragged to the right.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export default function ZoneScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <ZoneEditor start={useEditorStart()} />
    </>
  );
}
