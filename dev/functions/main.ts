import { createFunctions } from "@/functions/createFunctions";
import { openMetroData } from "@/functions/platform/metroData";
import { devAccount } from "./account";
import { devAlerts } from "./alerts";
import { devBilling } from "./billing";

export = createFunctions({
  metro: openMetroData(String(process.env.METRO_FOLDER)),
  account: devAccount,
  alerts: devAlerts,
  billing: devBilling,
});
