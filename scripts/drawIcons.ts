// npm run icons: draws the app's icon and splash image from the logo.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { LOGO_CORNER_RADIUS, LOGO_SPOT, logoMark, logoSvg } from "@/lib/logo";
import { LIGHT } from "@/lib/theme";
import { ROOT } from "./paths";

const FOLDER = join(ROOT, "assets");

function markWithMargin(spotColor: string, margin: number): string {
  const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  const mark = logoMark(LIGHT.onTone, spotColor);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${mark}</svg>`;
}

// Android crops an adaptive icon to its middle two thirds.
const IMAGES = [
  { name: "icon", side: 1024, svg: logoSvg(0) },
  { name: "splash", side: 512, svg: logoSvg(LOGO_CORNER_RADIUS) },
  { name: "adaptive-icon", side: 1024, svg: markWithMargin(LOGO_SPOT, 30) },
  { name: "monochrome-icon", side: 1024, svg: markWithMargin(LIGHT.onTone, 30) },
  { name: "notification-icon", side: 96, svg: markWithMargin(LIGHT.onTone, 0) },
];

mkdirSync(FOLDER, { recursive: true });
for (const { name, side, svg } of IMAGES) {
  void sharp(Buffer.from(svg))
    .resize(side)
    .toFile(join(FOLDER, `${name}.png`));
}
