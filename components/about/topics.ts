import { METRO } from "@/core/metro/metro";
import type { Topic } from "./Prose";

export const RISK_METHOD: Topic = {
  title: "How risk is worked out",
  points: [
    {
      heading: "Police figures",
      text: "Each police precinct is scored on 12 months of reported contact and property crime per km², and ranked against the rest of the metro.",
    },
    {
      heading: "Routes",
      text: "Where they can, routes stay out of level 3 precincts and your own zones, and away from reported incidents and closures. Levels 1 and 2, and potholes, are weighed against the time that a detour takes.",
    },
  ],
};

export const RISK_LIMITS: Topic = {
  title: "What it can't tell you",
  points: [
    {
      heading: "That a route is safe",
      text: "“Clear” means no mapped zones or reports. Trust what you see, and follow road signs first.",
    },
    {
      heading: "About one street or one hour",
      text: "A level covers a whole precinct for a whole year. It says nothing about the people who live there.",
    },
    {
      heading: "What nobody reported",
      text: "Much crime never reaches the police, and busy precincts score higher than empty ones. Drivers' reports aren't verified.",
    },
  ],
};

export const STORED_DATA: Topic = {
  title: "What is stored",
  points: [
    {
      heading: "Searches and routes",
      text: "Our server answers them and doesn't keep them. Recent searches stay on this phone.",
    },
    {
      heading: "Your account",
      text: "Your e-mail address, settings and subscription dates. With Premium, also your zones, favourites and trips. Ompad never sees your payment details.",
    },
    {
      heading: "Reports and votes",
      text: "Everyone can see a report's place, note and photo. Other drivers can't see who filed it or voted on it.",
    },
    {
      heading: "Your position",
      text: "While you share a drive, your latest position is kept for the link. With alerts on, your rough position and current route are used for a few hours, and then deleted.",
    },
    {
      heading: "Speeds",
      text: "When you navigate signed in, your speed on main roads is kept briefly for live traffic, without your identity. You can turn this off in Settings.",
    },
    {
      heading: "Deleting it",
      text: "Delete account, in Settings, removes all of it. Reports that other drivers confirmed stay, with no link to you.",
    },
  ],
};

export const CREDITS: Topic = {
  title: "Data credits",
  points: [
    { heading: "Crime statistics", text: METRO.credits.crime },
    { heading: "Precinct outlines", text: METRO.credits.precincts },
    {
      heading: "Roads, places and offline maps",
      text: `${METRO.credits.map}, under the Open Database Licence (openstreetmap.org/copyright). Offline maps are drawn with Protomaps.`,
    },
  ],
};
