// Writes the place index of the source folder given to standard output. buildFromSources.ts runs it.
import { exitWithReason } from "./exitWithReason";
import { buildPlaces } from "./places/buildPlaces";
import { readSources } from "./readSources";

readSources(process.argv[2])
  .then(({ osm, coverage }) => process.stdout.write(buildPlaces(osm, coverage)))
  .catch(exitWithReason);
