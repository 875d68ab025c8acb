import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";
import { LOGO_CORNER_RADIUS, logoSvg } from "@/lib/logo";

const LOGO = logoSvg(LOGO_CORNER_RADIUS);

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgXml aria-hidden xml={LOGO} width={size} height={size} />;
}
