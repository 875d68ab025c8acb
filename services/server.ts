import { createAccountService, type AccountService } from "./account";
import { createAlertService, type AlertService } from "./alerts";
import { createAuthService, type AuthService } from "./auth";
import type { Backend } from "./backend";
import { createFavouriteService, type FavouriteService } from "./favourites";
import { createHistoryService, type HistoryService } from "./history";
import { createModerationService, type ModerationService } from "./moderation";
import { createPackService, type PackService } from "./pack";
import { createPlaceService, type PlaceService } from "./places";
import { createReportService, type ReportService } from "./reports";
import { createRiskService, type RiskService } from "./risk";
import { createRoutingService, type RoutingService } from "./routing";
import { createSharingService, type SharingService } from "./sharing";
import { createTrafficService, type TrafficService } from "./traffic";
import { createZoneService, type ZoneService } from "./zones";

/** The services that talk to Firebase. */
export interface ServerServices {
  account: AccountService;
  alerts: AlertService;
  auth: AuthService;
  favourites: FavouriteService;
  history: HistoryService;
  moderation: ModerationService;
  pack: PackService;
  places: PlaceService;
  reports: ReportService;
  risk: RiskService;
  routing: RoutingService;
  sharing: SharingService;
  traffic: TrafficService;
  zones: ZoneService;
}

export function createServerServices(backend: Backend): ServerServices {
  return {
    account: createAccountService(backend),
    alerts: createAlertService(backend),
    auth: createAuthService(backend),
    favourites: createFavouriteService(backend),
    history: createHistoryService(backend),
    moderation: createModerationService(backend),
    pack: createPackService(backend),
    places: createPlaceService(backend),
    reports: createReportService(backend),
    risk: createRiskService(backend),
    routing: createRoutingService(backend),
    sharing: createSharingService(backend),
    traffic: createTrafficService(backend),
    zones: createZoneService(backend),
  };
}
