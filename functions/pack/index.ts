import { join } from "node:path";
import { packFunctions } from "./packFunctions";

// A codebase of its own, so that no other function is deployed with the pack.
export = packFunctions(join(__dirname, "pack"));
