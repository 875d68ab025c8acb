import { LIGHT } from "./theme";

/** A road that bends round a spot. It is drawn on a 100-unit square. */
export function logoMark(roadColor: string, spotColor: string): string {
  return `
    <g stroke="${roadColor}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M43 85v-2q0-6 7-7a17.5 17.5 0 0 0 0-34q-7-1-7-7v-8" fill="none" stroke-width="8" />
      <path d="M32 27l11-13l11 13z" fill="${roadColor}" stroke-width="4" />
    </g>
    <circle cx="43" cy="59" r="8.5" fill="${spotColor}" />`;
}

export function logoSvg(cornerRadius: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${LIGHT.accent}" />
    ${logoMark(LIGHT.onTone, LOGO_SPOT)}
  </svg>`;
}

export const LOGO_SPOT = "#FFC53D";
export const LOGO_CORNER_RADIUS = 24;
