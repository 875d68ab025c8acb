import { nameFinder } from "./names";

/**
 * SAPS's contact and property crimes, with other publishers' names for them. Every other category
 * is passed over, which keeps out subtotals and parts such as carjacking and rape.
 */
const SPELLINGS = {
  Murder: ["Murders"],
  "Sexual offences": ["Sexual offenses", "Sexual offence", "Sex offences", "Total sexual offences"],
  "Attempted murder": ["Attempted murders"],
  "Assault with the intent to inflict grievous bodily harm": [
    "Assault with intent to inflict grievous bodily harm",
    "Assault with the intent to do grievous bodily harm",
    "Assault with intent to do grievous bodily harm",
    "Assault GBH",
    "Serious assault",
  ],
  "Common assault": ["Assault common"],
  "Common robbery": ["Robbery common"],
  "Robbery with aggravating circumstances": [
    "Aggravated robbery",
    "Robbery aggravated",
    "Aggr robbery",
    "Serious robbery",
  ],
  "Burglary at non-residential premises": [
    "Burglary at business premises",
    "Burglary non-residential",
    "Non-residential burglary",
    "Business burglary",
    "Burglary nonres",
  ],
  "Burglary at residential premises": [
    "Burglary residential",
    "Residential burglary",
    "Burglary res",
  ],
  "Theft of motor vehicle and motorcycle": [
    "Theft of motor vehicles and motorcycles",
    "Theft of motor vehicle",
    "Theft of a vehicle",
    "Vehicle theft",
  ],
  "Theft out of or from motor vehicle": [
    "Theft out of or from motor vehicles",
    "Theft out of motor vehicle",
    "Theft from motor vehicle",
    "Theft out of a vehicle",
    "Theft from vehicle",
  ],
  "Stock theft": ["Livestock theft"],
};

export type Category = keyof typeof SPELLINGS;

export const CATEGORIES = Object.keys(SPELLINGS) as Category[];

export const findCategory = nameFinder<Category>(SPELLINGS);
