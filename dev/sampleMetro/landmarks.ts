import type { LngLat } from "@/core/geo/types";
import type { Tags } from "@/scripts/data/osm";

export interface SamplePlace {
  at: LngLat;
  tags: Tags;
}

// Positions: © OpenStreetMap contributors.
const LANDMARKS: [name: string, tag: string, lng: number, lat: number][] = [
  ["Cape Town International Airport", "aeroway=aerodrome", 18.5965, -33.9695],
  ["V&A Waterfront", "shop=mall", 18.4205, -33.9038],
  ["Canal Walk", "shop=mall", 18.5112, -33.8932],
  ["Cavendish Square", "shop=mall", 18.4631, -33.9803],
  ["Tyger Valley Centre", "shop=mall", 18.6348, -33.8731],
  ["Blue Route Mall", "shop=mall", 18.4536, -34.0639],
  ["Somerset Mall", "shop=mall", 18.8239, -34.0816],
  ["Liberty Promenade Shopping Centre", "shop=mall", 18.6164, -34.0404],
  ["N1 City Mall", "shop=mall", 18.5604, -33.8921],
  ["Bayside Mall", "shop=mall", 18.4895, -33.8226],
  ["Kenilworth Centre", "shop=mall", 18.4848, -33.9888],
  ["Howard Centre", "shop=mall", 18.5108, -33.9338],
  ["Cape Gate Shopping Centre", "shop=mall", 18.6968, -33.8524],
  ["University of Cape Town", "amenity=university", 18.4612, -33.9577],
  ["University of the Western Cape", "amenity=university", 18.6267, -33.9338],
  ["Cape Peninsula University of Technology", "amenity=university", 18.6412, -33.9305],
  ["Strandfontein Secondary School", "amenity=school", 18.5531, -34.0767],
  ["Groote Schuur Hospital", "amenity=hospital", 18.4629, -33.9413],
  ["Tygerberg Hospital", "amenity=hospital", 18.6125, -33.9134],
  ["Red Cross War Memorial Children's Hospital", "amenity=hospital", 18.4891, -33.9546],
  ["Vincent Pallotti Hospital", "amenity=hospital", 18.4898, -33.9442],
  ["Khayelitsha Hospital", "amenity=hospital", 18.6748, -34.0511],
  ["Strandfontein Police", "amenity=police", 18.5768, -34.0719],
  ["Cape Town Station", "railway=station", 18.4264, -33.9224],
  ["Newlands Station", "railway=station", 18.4674, -33.9743],
  ["Kalk Bay Station", "railway=station", 18.4501, -34.1263],
  ["Fish Hoek Station", "railway=station", 18.4326, -34.1371],
  ["Nelson Mandela Gateway to Robben Island", "amenity=ferry_terminal", 18.4225, -33.9064],
  ["DHL Stadium", "leisure=stadium", 18.4111, -33.9035],
  ["Athlone Stadium", "leisure=stadium", 18.5173, -33.9619],
  ["Newlands Cricket Ground", "leisure=stadium", 18.4694, -33.9731],
  ["Cape Town International Convention Centre", "amenity=conference_centre", 18.4268, -33.9157],
  ["Cape Town City Hall", "amenity=townhall", 18.4238, -33.9253],
  ["GrandWest Casino", "amenity=casino", 18.5455, -33.9192],
  ["Castle of Good Hope", "historic=castle", 18.4276, -33.9259],
  ["Rhodes Memorial", "tourism=attraction", 18.4589, -33.9524],
  ["Table Mountain Aerial Cableway", "tourism=attraction", 18.4032, -33.9484],
  ["Groot Constantia", "tourism=attraction", 18.4184, -34.0309],
  ["Boulders Penguin Colony", "tourism=attraction", 18.4503, -34.1961],
  ["Cape Point", "tourism=attraction", 18.484, -34.3508],
  ["Guga S'thebe", "amenity=arts_centre", 18.5244, -33.9442],
  ["Two Oceans Aquarium", "tourism=aquarium", 18.4177, -33.908],
  ["Zeitz Museum of Contemporary Art Africa", "tourism=museum", 18.4229, -33.9084],
  ["Victoria & Alfred Hotel", "tourism=hotel", 18.4201, -33.9062],
  ["Kirstenbosch Botanical Gardens", "leisure=garden", 18.4313, -33.9891],
  ["Company's Garden", "leisure=garden", 18.4169, -33.9278],
  ["Camps Bay Beach", "natural=beach", 18.3771, -33.9512],
  ["Muizenberg Beach", "natural=beach", 18.4715, -34.1078],
  ["Boulders Beach", "natural=beach", 18.4524, -34.1981],
  ["Scarborough Beach", "natural=beach", 18.3723, -34.2013],
];

const LONG_STREET_HOUSES: [number: string, lng: number, lat: number][] = [
  ["12", 18.4227, -33.9192],
  ["100", 18.4194, -33.9223],
  ["230", 18.4157, -33.9257],
];

export function landmarks(): SamplePlace[] {
  return LANDMARKS.map(([name, tag, lng, lat]) => {
    const [key, value] = tag.split("=");
    return { at: [lng, lat], tags: { name, [key]: value } };
  });
}

export function houses(): SamplePlace[] {
  return LONG_STREET_HOUSES.map(([number, lng, lat]) => ({
    at: [lng, lat],
    tags: { "addr:housenumber": number, "addr:street": "Long Street" },
  }));
}
