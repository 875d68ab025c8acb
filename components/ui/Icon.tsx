import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/lib/message";
import type { Ink } from "./Text";

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export function Icon({ name, size = 20, ink = "text" }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[ink]} />;
}
