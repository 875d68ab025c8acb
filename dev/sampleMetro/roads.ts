import type { LngLat } from "@/core/geo/types";
import type { Tags } from "@/scripts/data/osm";
import { JUNCTIONS } from "./junctions";

export interface SampleRoad {
  line: LngLat[];
  tags: Tags;
}

type Row = [name: string, ref: string, junctions: string];

const FREEWAYS: Row[] = [
  ["Table Bay Boulevard", "N1", "foreshore culemborg paardenEiland koeberg"],
  ["", "N1", "koeberg centuryCity wingfield n1City plattekloof tygerValley stellenberg"],
  ["", "N1", "stellenberg kraaifontein"],
  ["Nelson Mandela Boulevard", "N2", "culemborg districtSix walmerEstate hospitalBend"],
  ["Settlers Way", "N2", "hospitalBend raapenberg janSmuts jakesGerwel boquinar airportTurn"],
  ["", "N2", "airportTurn crossroads swartklip mewWay spineRoad badenPowell macassar"],
  ["", "N2", "macassar somersetMall lwandle sirLowrysPass"],
  ["", "N7", "goodwood wingfield bothasig killarney morningStar philadelphia"],
  ["Simon van der Stel Freeway", "M3", "wynbergHill constantia tokai westlake"],
  ["Black River Parkway", "M5", "koeberg maitland raapenberg kromboom kenilworth wetton"],
  ["Kuils River Freeway", "R300", "stellenberg stikland wesbank swartklip lentegeur weltevreden"],
];

const MAIN_ROADS: Row[] = [
  ["Buitengracht Street", "M62", "foreshore waterkant gardens"],
  ["Helen Suzman Boulevard", "M6", "waterkant greenPoint threeAnchorBay"],
  ["Victoria Road", "M6", "seaPoint clifton campsBay oudekraal llandudno houtBay"],
  ["Philip Kgosana Drive", "M3", "gardens vredehoek walmerEstate"],
  ["Union Avenue", "M3", "hospitalBend upperCampus newlands wynbergHill"],
  ["Main Road", "M4", "woodstock observatory mowbray rondebosch claremont wynberg dieprivier"],
  ["Main Road", "M4", "dieprivier retreat lakeside muizenberg kalkBay fishHoek simonsTown"],
  ["Strand Street", "R102", "waterkant districtSix woodstock saltRiver"],
  ["Voortrekker Road", "R102", "saltRiver maitland kensington goodwood vasco parow bellville"],
  ["Van Riebeeck Road", "R102", "bellville stikland kuilsRiver eersteRiver somersetWest"],
  ["Marine Drive", "R27", "paardenEiland brooklyn milnerton tableView"],
  ["West Coast Road", "R27", "tableView blouberg melkbos atlantis"],
  ["Jakes Gerwel Drive", "M7", "goodwood epping langaEast jakesGerwel gatesville hanoverPark"],
  ["Jakes Gerwel Drive", "M7", "hanoverPark weltevreden rocklands"],
  ["Jan Smuts Drive", "M17", "kensington pinelands janSmuts athlone lansdowne"],
  ["Strandfontein Road", "M17", "lansdowne pelicanPark strandfontein"],
  ["Prince George Drive", "M5", "wetton grassyPark capricorn"],
  ["Baden Powell Drive", "R310", "muizenberg capricorn strandfontein rocklands monwabisi"],
  ["Baden Powell Drive", "R310", "monwabisi badenPowell eersteRiver"],
  ["Robert Sobukwe Road", "M10", "bellville belhar bishopLavis boquinar"],
  ["Airport Approach Road", "M22", "airportTurn airport"],
  ["Durban Road", "R302", "bellville tygerValley durbanville"],
  ["Ou Kaapse Weg", "M64", "lakeside westlake silvermine sunValley"],
  ["Broadway Boulevard", "R44", "somersetWest somersetMall strand gordonsBay"],
];

const LINK_ROADS: Row[] = [
  ["Dock Road", "", "foreshore waterfront"],
  ["Granger Bay Boulevard", "", "waterfront greenPoint"],
  ["Beach Road", "M6", "threeAnchorBay seaPoint"],
  ["Kloof Nek Road", "M62", "gardens kloofNek campsBay"],
  ["Rhodes Drive", "M63", "newlands kirstenbosch constantiaNek houtBay"],
  ["Constantia Main Road", "M41", "constantiaNek constantia wynberg"],
  ["Woolsack Drive", "M89", "upperCampus rondebosch"],
  ["Kromboom Road", "M43", "rondebosch kromboom"],
  ["Imam Haron Road", "M24", "newlands claremont kenilworth lansdowne"],
  ["Wetton Road", "M9", "wynberg wetton lansdowne"],
  ["Govan Mbeki Road", "M9", "lansdowne hanoverPark manenberg philippi siteC khayelitsha"],
  ["De Waal Road", "M38", "dieprivier grassyPark pelicanPark"],
  ["Tokai Road", "M40", "tokai retreat"],
  ["Kommetjie Road", "M65", "fishHoek sunValley kommetjie"],
  ["Noordhoek Main Road", "M6", "noordhoek sunValley"],
  ["Plateau Road", "M65", "kommetjie scarborough smitswinkel"],
  ["Cape Point Road", "M4", "simonsTown boulders smitswinkel capePoint"],
  ["Koeberg Road", "M5", "koeberg montague killarney"],
  ["Bosmansdam Road", "M8", "milnerton bothasig n1City"],
  ["Sable Road", "", "brooklyn centuryCity kensington"],
  ["Blaauwberg Road", "M14", "tableView killarney plattekloof parow"],
  ["Melkbosstrand Road", "M19", "melkbos morningStar"],
  ["Dassenberg Road", "R304", "atlantis philadelphia durbanville"],
  ["De Villiers Drive", "M15", "durbanville kraaifontein"],
  ["Old Paarl Road", "R101", "stikland kraaifontein"],
  ["Forest Drive", "M52", "mowbray pinelands"],
  ["Viking Way", "M16", "pinelands epping elsiesRiver ravensmead belhar"],
  ["Halt Road", "M12", "n1City vasco elsiesRiver bishopLavis"],
  ["De La Rey Road", "", "parow ravensmead"],
  ["Borcherds Quarry Road", "M22", "bishopLavis airport crossroads nyanga"],
  ["Washington Street", "", "janSmuts langa langaEast"],
  ["Klipfontein Road", "M18", "mowbray athlone gatesville gugulethu nyanga philippi"],
  ["Duinefontein Road", "M10", "boquinar gugulethu manenberg"],
  ["Symphony Way", "M171", "belhar delft philippi"],
  ["AZ Berman Drive", "M36", "philippi lentegeur mitchellsPlain rocklands"],
  ["Hindle Road", "M54", "delft wesbank blueDowns eersteRiver"],
  ["Spine Road", "M32", "strandfontein mitchellsPlain khayelitsha spineRoad blueDowns"],
  ["Mew Way", "M44", "mewWay siteC harare monwabisi"],
  ["Sir Lowry's Pass Road", "M9", "somersetWest sirLowrysPass gordonsBay"],
];

const TOLL_ROADS: Row[] = [["Chapman's Peak Drive", "M6", "houtBay chapmansPeak noordhoek"]];

export function mainRoads(): SampleRoad[] {
  return [
    ...FREEWAYS.map((row) => roadFrom(row, { highway: "motorway", oneway: "no" })),
    ...MAIN_ROADS.map((row) => roadFrom(row, { highway: "primary" })),
    ...LINK_ROADS.map((row) => roadFrom(row, { highway: "secondary" })),
    ...TOLL_ROADS.map((row) => roadFrom(row, { highway: "secondary", toll: "yes" })),
  ];
}

export function junction(name: string): LngLat {
  const at = JUNCTIONS[name];
  if (!at) throw new Error(`The sample metro has no junction called ${name}.`);
  return at;
}

function roadFrom([name, ref, junctions]: Row, tags: Tags): SampleRoad {
  return {
    line: junctions.split(" ").map(junction),
    tags: { ...tags, name: name || undefined, ref: ref || undefined },
  };
}
