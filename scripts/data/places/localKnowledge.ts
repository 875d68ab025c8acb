import type { LngLat } from "@/core/geo/types";

// What the map's own data lacks. Positions in the metro: © OpenStreetMap contributors.

/** Where a driver should arrive at a famous place whose centre is a runway, a summit or a lawn. */
export const ENTRANCES: [name: string, address: string, at: LngLat][] = [
  ["Cape Town International Airport", "Terminal drop-off", [18.59646, -33.96948]],
  ["City Centre", "Cape Town", [18.4225, -33.9222]],
  ["V&A Waterfront", "Breakwater Boulevard", [18.4194, -33.9046]],
  ["University of Cape Town", "Upper Campus, Rondebosch", [18.4622, -33.9577]],
  ["Groote Schuur Hospital", "Anzio Road, Observatory", [18.4634, -33.9418]],
  ["Kirstenbosch Botanical Gardens", "Rhodes Drive, Newlands", [18.4349, -33.9897]],
  ["Table Mountain Aerial Cableway", "Tafelberg Road", [18.4029, -33.9479]],
  ["Table Mountain National Park", "Kloof Nek", [18.3951, -33.9402]],
  ["Lion's Head", "Signal Hill Drive", [18.3949, -33.9367]],
  ["Castle of Good Hope", "Castle Street, City Centre", [18.4267, -33.9251]],
  ["Parliament of South Africa", "Plein Street, City Centre", [18.4199, -33.9273]],
  ["Muizenberg Beach", "Beach Road, Muizenberg", [18.4706, -34.108]],
  ["Boulders Beach", "Simon's Town", [18.4534, -34.1982]],
  ["Cape Point", "Cape Point Road", [18.484, -34.3508]],
];

/** What people say, by the name on the map. */
export const NICKNAMES = new Map<string, string[]>([
  ["Cape Town International Airport", ["CPT", "Cape Town Airport"]],
  ["City Centre", ["Cape Town", "Kaapstad", "CBD", "Town", "City Bowl", "Cape Town CBD"]],
  ["V&A Waterfront", ["Waterfront", "Victoria and Alfred Waterfront", "VnA Waterfront"]],
  ["Table Mountain Aerial Cableway", ["Table Mountain", "Tafelberg", "Cable Car"]],
  ["Muizenberg Beach", ["Surfers Corner"]],
  ["Parliament of South Africa", ["Parliament"]],
  ["Fish Hoek", ["Vishoek"]],
  ["Observatory", ["Obs"]],
  ["Gugulethu", ["Gugs"]],
  ["Pick n Pay", ["PnP", "PicknPay"]],
  ["Woolworths", ["Woolies"]],
  ["Johannesburg", ["Joburg", "Jozi", "JHB"]],
  ["Pretoria", ["Tshwane"]],
  ["Gqeberha", ["Port Elizabeth"]],
  ["Makhanda", ["Grahamstown"]],
  ["Mbombela", ["Nelspruit"]],
]);

/** The spelling on road signs, for suburbs that the map spells another way. */
export const SPELLINGS = new Map([
  ["Guguletu", "Gugulethu"],
  ["Elsiesriver", "Elsies River"],
  ["Kuilsrivier", "Kuils River"],
  ["Eersterivier", "Eerste River"],
  ["Dieprivier", "Diep River"],
  ["Parowvallei", "Parow Valley"],
  ["Parow-Oos", "Parow East"],
  ["Pelikan Park", "Pelican Park"],
  ["Waterfront", "V&A Waterfront"],
  ["Deuvil's Peak Estate", "Devil's Peak Estate"],
]);

/** Well-known suburbs that the map leaves out, gives no heart, or takes for obscure ones. */
export const MISSING_SUBURBS: [name: string, at: LngLat][] = [
  ["Big Bay", [18.4595, -33.7917]],
  ["Camps Bay", [18.3785, -33.9515]],
  ["Clovelly", [18.4295, -34.1265]],
  ["Fish Hoek", [18.4285, -34.1365]],
  ["Gordon's Bay", [18.869, -34.158]],
  ["Kalk Bay", [18.4493, -34.1264]],
  ["Kommetjie", [18.3275, -34.1405]],
  ["Philippi", [18.594, -34.008]],
  ["Samora Machel", [18.578, -34.018]],
  ["Scarborough", [18.3755, -34.1985]],
  ["St James", [18.4585, -34.1183]],
  ["Strandfontein", [18.5545, -34.073]],
];

/** Found so that choosing one explains the app's coverage. Positions are approximate. */
export const OTHER_TOWNS: [name: string, province: string, at: LngLat][] = [
  ["Johannesburg", "Gauteng", [28.05, -26.2]],
  ["Pretoria", "Gauteng", [28.19, -25.75]],
  ["Soweto", "Gauteng", [27.86, -26.27]],
  ["Sandton", "Gauteng", [28.06, -26.11]],
  ["Durban", "KwaZulu-Natal", [31.02, -29.86]],
  ["Pietermaritzburg", "KwaZulu-Natal", [30.38, -29.6]],
  ["Richards Bay", "KwaZulu-Natal", [32.04, -28.78]],
  ["Gqeberha", "Eastern Cape", [25.6, -33.96]],
  ["East London", "Eastern Cape", [27.91, -33.02]],
  ["Makhanda", "Eastern Cape", [26.53, -33.31]],
  ["Mthatha", "Eastern Cape", [28.79, -31.59]],
  ["Bloemfontein", "Free State", [26.21, -29.12]],
  ["Kimberley", "Northern Cape", [24.76, -28.74]],
  ["Upington", "Northern Cape", [21.26, -28.45]],
  ["Polokwane", "Limpopo", [29.45, -23.9]],
  ["Mbombela", "Mpumalanga", [30.97, -25.47]],
  ["Rustenburg", "North West", [27.24, -25.67]],
  ["Potchefstroom", "North West", [27.1, -26.71]],
  ["Stellenbosch", "Western Cape", [18.86, -33.934]],
  ["Paarl", "Western Cape", [18.96, -33.73]],
  ["Franschhoek", "Western Cape", [19.12, -33.91]],
  ["Wellington", "Western Cape", [19.01, -33.64]],
  ["Malmesbury", "Western Cape", [18.73, -33.46]],
  ["Worcester", "Western Cape", [19.44, -33.65]],
  ["Ceres", "Western Cape", [19.31, -33.37]],
  ["Robertson", "Western Cape", [19.88, -33.8]],
  ["Grabouw", "Western Cape", [19.02, -34.15]],
  ["Caledon", "Western Cape", [19.43, -34.23]],
  ["Betty's Bay", "Western Cape", [18.92, -34.36]],
  ["Kleinmond", "Western Cape", [19.03, -34.34]],
  ["Hermanus", "Western Cape", [19.24, -34.42]],
  ["Swellendam", "Western Cape", [20.44, -34.02]],
  ["Langebaan", "Western Cape", [18.03, -33.09]],
  ["Saldanha", "Western Cape", [17.94, -33.01]],
  ["Vredenburg", "Western Cape", [17.99, -32.91]],
  ["Mossel Bay", "Western Cape", [22.14, -34.18]],
  ["George", "Western Cape", [22.46, -33.96]],
  ["Oudtshoorn", "Western Cape", [22.2, -33.59]],
  ["Knysna", "Western Cape", [23.05, -34.04]],
  ["Plettenberg Bay", "Western Cape", [23.37, -34.05]],
  ["Beaufort West", "Western Cape", [22.58, -32.36]],
];
