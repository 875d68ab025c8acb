// Answers each line of standard input from the metro data in the folder given. replay.ts runs it.
import { createInterface } from "node:readline";
import type { LngLat, Shape } from "@/core/geo/types";
import { once } from "@/core/once";
import { openPlaceIndex } from "@/core/places/placeIndex";
import { Refusal } from "@/core/refusal";
import type { RoadReport } from "@/core/reports/types";
import { createPlanner } from "@/core/routing/planner";
import { openMetroData } from "@/functions/platform/metroData";
import { exitWithReason } from "./data/exitWithReason";
import { readPlannerData } from "./openPlanner";

interface TripLine {
  from: LngLat;
  to: LngLat;
  avoid?: Shape[];
  reports?: Omit<RoadReport, "id">[];
}

type Line = { id: unknown } & (TripLine | { query: string });

const folder = process.argv[2];
const planner = once(() => createPlanner(readPlannerData(folder)));
const placeIndex = once(() => openPlaceIndex(openMetroData(folder).bytes("places")));

function answerTrip({ from, to, avoid = [], reports = [] }: TripLine): object {
  const { plan } = planner();
  const started = performance.now();
  const { routes } = plan({
    from,
    to,
    stayOnFreeways: false,
    avoidZones: avoid.map((shape, i) => ({ id: String(i), name: `Zone ${i + 1}`, shape })),
    reports: reports.map((report, i) => ({ id: String(i), ...report })),
  });
  return {
    ms: performance.now() - started,
    routes: routes.map(({ label, durationS, cost, line }) => ({ label, durationS, cost, line })),
  };
}

function answerSearch(query: string): object {
  const index = placeIndex();
  const started = performance.now();
  const places = index.search(query);
  return { ms: performance.now() - started, places: places.map(({ name, at }) => ({ name, at })) };
}

function answer(line: Line): object {
  try {
    return "query" in line ? answerSearch(line.query) : answerTrip(line);
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}

async function answerLines(): Promise<void> {
  for await (const text of createInterface({ input: process.stdin })) {
    if (text.trim() === "") continue;
    const line: Line = JSON.parse(text);
    console.log(JSON.stringify({ id: line.id, ...answer(line) }));
  }
}

answerLines().catch(exitWithReason);
