import { rulerAt } from "../geo/measure";
import { decodeLine, encodeLine } from "../geo/polyline";
import type { LngLat } from "../geo/types";
import type { Drive } from "../guidance/drive";
import type { SafetyLabel } from "../routing/types";
import { SECOND_MS } from "../time";

export interface TripEnd {
  lat: number;
  lng: number;
  label: string;
}

export interface TripFigures {
  startedAt: number;
  endedAt: number;
  distanceM: number;
  hazardsAvoided: number;
}

export interface Trip extends TripFigures {
  id: string;
  userId: string;
  origin: TripEnd;
  destination: TripEnd;
  /** The way that was really driven, which stops short if the drive did. */
  polyline: string;
  safetyLabel: SafetyLabel;
}

export const TRIPS_A_PAGE = 20;

// The limits that firestore.rules sets.
const MAX_LABEL_LENGTH = 200;
const MAX_POLYLINE_LENGTH = 100_000;

export function tripOf(drive: Drive, userId: string): Trip {
  return {
    ...figuresOf(drive),
    id: drive.id,
    userId,
    origin: tripEnd(drive.trail[0], drive.originName),
    destination: tripEnd(drive.destination.at, drive.destination.name),
    polyline: encodeToFit(drive.trail),
    safetyLabel: drive.safetyLabel,
  };
}

export function figuresOf({ startedAt, lastSeenAt, trail, avoidedHazardIds }: Drive): TripFigures {
  return {
    startedAt,
    endedAt: Math.max(startedAt, lastSeenAt),
    distanceM: Math.round(rulerAt(trail[0][1]).lineDistance(trail)),
    hazardsAvoided: avoidedHazardIds.length,
  };
}

export function durationS({ startedAt, endedAt }: TripFigures): number {
  return (endedAt - startedAt) / SECOND_MS;
}

export function lineOf({ polyline }: Trip): LngLat[] {
  return decodeLine(polyline);
}

function tripEnd([lng, lat]: LngLat, name: string): TripEnd {
  return { lat, lng, label: name.slice(0, MAX_LABEL_LENGTH) };
}

function encodeToFit(line: LngLat[]): string {
  const polyline = encodeLine(line);
  return polyline.length <= MAX_POLYLINE_LENGTH
    ? polyline
    : encodeToFit(line.filter((_, i) => i % 2 === 0));
}
