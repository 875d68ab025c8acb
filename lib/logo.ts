import { LIGHT } from "./theme";

/** A road that bends round a spot. It is drawn on a 100-unit square. */
export function logoMark(roadColor: string, spotColor: string): string {
  return `
    <g fill="none" stroke="${roadColor}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
      <path d="M43 84v-3q0-6 7-7a19.5 19.5 0 0 0 0-38q-7-1-7-7v-11" />
      <path d="M33 26l10-10l10 10" />
    </g>
    <circle cx="44" cy="55" r="9" fill="${spotColor}" />`;
}

export function logoSvg(cornerRadius: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${LIGHT.accent}" />
    ${logoMark(LIGHT.onTone, LOGO_SPOT)}
  </svg>`;
}

export const LOGO_SPOT = "#FFC53D";
export const LOGO_CORNER_RADIUS = 24;
