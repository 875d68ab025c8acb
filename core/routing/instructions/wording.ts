import type { Manoeuvre, Step } from "../types";

/** Where a manoeuvre leads. Either name may be empty. */
export interface Target {
  road: string;
  /** The places on the signpost. */
  towards: string;
  isSameRoad: boolean;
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

export function instructionText(
  move: Pick<Step, "manoeuvre" | "roundabout">,
  target: Target,
): string {
  const onto = phrase(target.isSameRoad ? "to stay on" : "onto", target.road);
  return actionText(move, target) + onto + phrase("towards", target.towards);
}

function actionText(
  { manoeuvre, roundabout }: Pick<Step, "manoeuvre" | "roundabout">,
  { leavesFreeway }: Target,
): string {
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
