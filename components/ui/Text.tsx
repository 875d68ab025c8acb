import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { useColors } from "@/hooks/useColors";
import { TYPE, type Tone } from "@/lib/theme";

export type Ink = Tone | "text" | "onTone";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  isCentred?: boolean;
}

export const MAX_TEXT_SCALE = 1.6;

export function Text({
  variant = "body",
  ink = "text",
  isCentred = false,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors()[ink];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[TYPE[variant], { color }, isCentred && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
