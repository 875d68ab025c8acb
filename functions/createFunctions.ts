import { describeMetro } from "@/core/api/metro";
import { accountFunctions, type AccountSetup } from "./account";
import { alertFunctions, type AlertSetup } from "./alerts";
import { billingFunctions, type BillingSetup } from "./billing";
import { moderationFunctions } from "./moderation";
import { placeFunctions } from "./places";
import { callable, type FunctionSet } from "./platform/callable";
import { anyone } from "./platform/callers";
import type { MetroData } from "./platform/metroData";
import { reportFunctions } from "./reports";
import { riskFunctions } from "./risk";
import { routingFunctions } from "./routing";
import { sharingFunctions } from "./sharing";
import { trafficFunctions } from "./traffic";
import { zoneFunctions } from "./zones";

/** What an entry point hands in. */
export interface Setup {
  metro: MetroData;
  account: AccountSetup;
  billing: BillingSetup;
  alerts: AlertSetup;
}

export function createFunctions({ metro, account, billing, alerts }: Setup): FunctionSet {
  return {
    ...callable(describeMetro, { allow: anyone, handle: metro.manifest }),
    ...routingFunctions(metro),
    ...placeFunctions(metro),
    ...riskFunctions(metro),
    ...zoneFunctions(metro),
    ...reportFunctions(metro),
    ...moderationFunctions(),
    ...alertFunctions(alerts),
    ...trafficFunctions(metro),
    ...sharingFunctions(),
    ...accountFunctions(account),
    ...billingFunctions(billing),
  };
}
