import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { useBackButton } from "@/hooks/useBackButton";

interface Props {
  onBack: () => void;
  children: ReactNode;
}

/** A step of a form, on which going back leads to another step and not off the screen. */
export function LaterStep(props: Props): ReactElement {
  useBackButton(props.onBack);
  return <Screen {...props} />;
}
