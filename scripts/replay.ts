// npm run -s replay: answers trips and searches, one JSON object a line. See docs/routing.md.
import { createInterface } from "node:readline";
import type { LngLat, Shape } from "@/core/geo/types";
import { once } from "@/core/once";
import { openPlaceIndex } from "@/core/places/placeIndex";
import { Refusal } from "@/core/refusal";
import type { RoadReport } from "@/core/reports/types";
import { openMetroData } from "@/functions/platform/metroData";
import { ensureMetroData } from "./data/ensureMetroData";
import { exitWithReason } from "./data/exitWithReason";
import { openPlanner } from "./openPlanner";
import { METRO_FOLDER } from "./paths";

interface TripLine {
  from: LngLat;
  to: LngLat;
  avoid?: Shape[];
  reports?: Omit<RoadReport, "id">[];
}

type Line = { id: unknown } & (TripLine | { query: string });

const planner = once(openPlanner);
const placeIndex = once(() => openPlaceIndex(openMetroData(METRO_FOLDER).bytes("places")));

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

async function replay(): Promise<void> {
  await ensureMetroData();
  for await (const text of createInterface({ input: process.stdin })) {
    if (text.trim() === "") continue;
    const line: Line = JSON.parse(text);
    console.log(JSON.stringify({ id: line.id, ...answer(line) }));
  }
}

replay().catch(exitWithReason);
