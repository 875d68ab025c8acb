import { join } from "node:path";
import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import type { FeatureCollection } from "geojson";
import type { Area } from "@/core/geo/types";
import { buildCoverage } from "../coverage";
import { buildPrecincts, requireEveryPrecinct } from "../precincts";
import { SOURCE_FILES, type SourceName } from "../sources";
import { writeWhole, type Content } from "../writeWhole";
import { extractBasemap } from "./extractBasemap";

type Report = (progress: string) => void;

// Nominatim refuses a client that doesn't say who it is.
const HEADERS = { "User-Agent": "Ompad data download" };
const BYTES_PER_MB = 1_000_000;
const REPORT_EVERY_MB = 20;
/** An .osm.pbf file names its first block within its first bytes. */
const PBF_START = { mark: "OSMHeader", withinBytes: 16 };

const FETCHERS: Record<SourceName, (url: string, report: Report) => Content | Promise<Content>> = {
  roads: fetchExtract,
  boundary: (url) => fetchOutlines(url, buildCoverage),
  precincts: (url) => fetchOutlines(url, (all) => requireEveryPrecinct(buildPrecincts(all))),
  basemap: extractBasemap,
};

/** The folder's earlier copy is replaced only by a whole file of the right kind. */
export async function downloadSource(
  name: SourceName,
  url: string,
  folder: string,
  report: Report,
): Promise<void> {
  try {
    await writeWhole(join(folder, SOURCE_FILES[name]), await FETCHERS[name](url, report));
  } catch (cause) {
    throw new Error(`Couldn't download the ${name} from ${url}`, { cause });
  }
}

async function request(url: string): Promise<Response> {
  const response = await fetch(url, { headers: HEADERS });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response;
}

async function fetchOutlines(
  url: string,
  check: (outlines: FeatureCollection<Area>) => unknown,
): Promise<string> {
  const outlines = await (await request(url)).json();
  // ArcGIS sends its errors with status 200.
  if (outlines.type !== "FeatureCollection") throw new Error("The answer is not GeoJSON.");
  check(outlines);
  return JSON.stringify(outlines);
}

async function* fetchExtract(url: string, report: Report): AsyncGenerator<Uint8Array> {
  const { body, headers } = await request(url);
  const totalMb = Math.ceil(Number(headers.get("Content-Length")) / BYTES_PER_MB);
  let start = Buffer.alloc(0);
  let receivedMb = 0;
  let nextReportMb = 0;

  for await (const chunk of Readable.fromWeb(body as ReadableStream)) {
    if (start.length < PBF_START.withinBytes) start = Buffer.concat([start, chunk]);
    receivedMb += chunk.length / BYTES_PER_MB;
    if (receivedMb >= nextReportMb) {
      report(totalMb > 0 ? `${nextReportMb} of ${totalMb} MB` : `${nextReportMb} MB`);
      nextReportMb += REPORT_EVERY_MB;
    }
    yield chunk;
  }
  if (!start.includes(PBF_START.mark)) throw new Error("The answer is not an .osm.pbf file.");
}
