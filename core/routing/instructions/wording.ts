import type { Manoeuvre } from "../types";
import type { Move } from "./moves";

/** Where a manoeuvre leads. Either name may be empty. */
export interface Target {
  road: string;
  /** The places on the signpost. */
  towards: string;
  isRamp: boolean;
  leavesFreeway: boolean;
}

const COMPASS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];
const ORDINALS = ["1st", "2nd", "3rd"];
const ROUTE_NUMBER = /^[A-Z]\d+$/;

const ACTIONS: Partial<Record<Manoeuvre, string>> = {
  slightLeft: "Bear left",
  left: "Turn left",
  sharpLeft: "Turn sharp left",
  slightRight: "Bear right",
  right: "Turn right",
  sharpRight: "Turn sharp right",
  uTurn: "Make a U-turn",
  keepLeft: "Keep left",
  keepRight: "Keep right",
};

export function departureText(headingDeg: number, road: string, startsBackwards: boolean): string {
  const direction = COMPASS[Math.round((headingDeg * COMPASS.length) / 360) % COMPASS.length];
  const action = startsBackwards ? "Turn around when it is safe and head" : "Head";
  return `${action} ${direction}${phrase("on", road)}`;
}

export function instructionText(move: Move, target: Target, isSameRoad: boolean): string {
  const road = phrase(preposition(move, target, isSameRoad), target.road);
  return actionText(move, target) + road + phrase("towards", target.towards);
}

function preposition({ manoeuvre }: Move, { isRamp }: Target, isSameRoad: boolean): string {
  if (isRamp) return manoeuvre === "keepLeft" || manoeuvre === "keepRight" ? "for" : "onto";
  return isSameRoad ? "to stay on" : "onto";
}

function actionText({ manoeuvre, roundabout, merges }: Move, { leavesFreeway }: Target): string {
  if (merges) return "Merge";
  if (roundabout) {
    return `At the roundabout, take the ${ORDINALS[roundabout.exit - 1] ?? `${roundabout.exit}th`} exit`;
  }
  if (manoeuvre === "rampLeft" || manoeuvre === "rampRight") {
    const side = manoeuvre === "rampLeft" ? "left" : "right";
    return `Take the ${leavesFreeway ? "exit" : "ramp"} on the ${side}`;
  }
  return ACTIONS[manoeuvre] ?? "Continue straight";
}

/** People say "the N2", but not "the Main Road". */
function phrase(preposition: string, name: string): string {
  if (!name) return "";
  return ` ${preposition} ${ROUTE_NUMBER.test(name) ? "the " : ""}${name}`;
}
