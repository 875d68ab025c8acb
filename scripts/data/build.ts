// npm run data:build: builds the road graph, place index and precincts, if they are stale.
import { ensureMetroData } from "./ensureMetroData";
import { exitWithReason } from "./exitWithReason";

ensureMetroData()
  .then(() => console.error("The metro data is up to date."))
  .catch(exitWithReason);
