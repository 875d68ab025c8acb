import { decode, encode } from "@googlemaps/polyline-codec";
import type { LngLat } from "./types";

// The format puts latitude first.

export function encodeLine(line: LngLat[]): string {
  return encode(line.map(([lng, lat]) => [lat, lng]));
}

export function decodeLine(polyline: string): LngLat[] {
  return decode(polyline).map(([lat, lng]) => [lng, lat]);
}
