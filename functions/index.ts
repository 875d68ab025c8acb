import { join } from "node:path";
import { productionAccount } from "./account/production";
import { productionAlerts } from "./alerts/production";
import { productionBilling } from "./billing/production";
import { createFunctions } from "./createFunctions";
import { openMetroData } from "./platform/metroData";

export = createFunctions({
  metro: openMetroData(join(__dirname, "metro")),
  account: productionAccount,
  alerts: productionAlerts,
  billing: productionBilling,
});
