import { packFunctions } from "@/functions/pack/packFunctions";

export = packFunctions(String(process.env.PACK_FOLDER));
