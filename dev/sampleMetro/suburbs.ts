import { travel } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import type { SamplePlace } from "./landmarks";
import { junction, type SampleRoad } from "./roads";

type Suburb = [name: string, centre: LngLat, streetsEachWay: number, bearingDeg: number];

const CITY_CENTRE: Suburb = ["City Centre", [18.4205, -33.9235], 7, 42];

const SUBURBS: Suburb[] = [
  ["Sea Point", [18.3895, -33.9175], 4, 40],
  ["Green Point", junction("greenPoint"), 4, 20],
  ["Gardens", [18.4125, -33.9325], 4, 25],
  ["Camps Bay", [18.3825, -33.951], 4, 5],
  ["Hout Bay", [18.358, -34.036], 4, 25],
  ["Woodstock", junction("woodstock"), 6, 15],
  ["Observatory", [18.4685, -33.9385], 4, 70],
  ["Rondebosch", [18.474, -33.963], 6, 10],
  ["Claremont", junction("claremont"), 8, 20],
  ["Wynberg", junction("wynberg"), 8, 15],
  ["Constantia", [18.438, -34.02], 6, 35],
  ["Retreat", junction("retreat"), 6, 25],
  ["Grassy Park", junction("grassyPark"), 8, 30],
  ["Muizenberg", [18.469, -34.1025], 4, 50],
  ["Fish Hoek", [18.424, -34.135], 4, 10],
  ["Simon's Town", [18.428, -34.195], 4, 25],
  ["Milnerton", [18.498, -33.873], 6, 10],
  ["Table View", junction("tableView"), 8, 55],
  ["Atlantis", junction("atlantis"), 8, 30],
  ["Century City", [18.509, -33.893], 6, 60],
  ["Pinelands", [18.506, -33.933], 6, 30],
  ["Goodwood", [18.55, -33.91], 8, 0],
  ["Parow", junction("parow"), 8, 10],
  ["Bellville", junction("bellville"), 8, 5],
  ["Durbanville", junction("durbanville"), 8, 40],
  ["Kraaifontein", junction("kraaifontein"), 8, 15],
  ["Kuils River", junction("kuilsRiver"), 8, 10],
  ["Elsies River", junction("elsiesRiver"), 8, 20],
  ["Langa", junction("langa"), 6, 10],
  ["Athlone", junction("athlone"), 8, 25],
  ["Lansdowne", junction("lansdowne"), 8, 35],
  ["Gugulethu", junction("gugulethu"), 8, 15],
  ["Nyanga", junction("nyanga"), 8, 10],
  ["Philippi", junction("philippi"), 6, 20],
  ["Delft", junction("delft"), 8, 10],
  ["Mitchells Plain", junction("mitchellsPlain"), 8, 20],
  ["Khayelitsha", junction("khayelitsha"), 8, 15],
  ["Blue Downs", junction("blueDowns"), 6, 25],
  ["Somerset West", junction("somersetWest"), 8, 20],
  ["Strand", [18.835, -34.11], 6, 30],
];

const CITY_STREETS = {
  along: "Bree,Loop,Long,Burg,Adderley,Plein,Buitenkant",
  across: "Buiten,Dorp,Wale,Church,Longmarket,Castle,Riebeek",
};
const SUBURB_STREETS = {
  along: "Protea,Aloe,Disa,Erica,Milkwood,Yellowwood,Keurboom,Watsonia",
  across: "First,Second,Third,Fourth,Fifth,Sixth,Seventh,Eighth",
};
const BLOCK_M = 180;

export function suburbPlaces(): SamplePlace[] {
  return [CITY_CENTRE, ...SUBURBS].map(([name, at]) => ({
    at,
    tags: { name, place: "suburb", notable: "yes" },
  }));
}

export function streetGrids(): SampleRoad[] {
  const named = (names: string, type: string): string[] =>
    names.split(",").map((name) => `${name} ${type}`);
  return [
    ...parallelStreets(CITY_CENTRE, 0, named(CITY_STREETS.along, "Street")),
    ...parallelStreets(CITY_CENTRE, -90, named(CITY_STREETS.across, "Street")),
    ...SUBURBS.flatMap((suburb) => [
      ...parallelStreets(suburb, 0, named(SUBURB_STREETS.along, "Road")),
      ...parallelStreets(suburb, -90, named(SUBURB_STREETS.across, "Avenue")),
    ]),
  ];
}

function parallelStreets(suburb: Suburb, turnDeg: number, names: string[]): SampleRoad[] {
  const [, centre, count, gridBearingDeg] = suburb;
  const bearingDeg = gridBearingDeg + turnDeg;
  // A little past the last cross street, so that the two surely meet.
  const halfLengthM = (count / 2 - 0.3) * BLOCK_M;
  return names.slice(0, count).map((name, i) => {
    const middle = travel(centre, (i - (count - 1) / 2) * BLOCK_M, bearingDeg + 90);
    const line = [-halfLengthM, halfLengthM].map((metres) => travel(middle, metres, bearingDeg));
    return { line, tags: { highway: "residential", name } };
  });
}
