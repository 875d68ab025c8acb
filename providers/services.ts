import { createContext, useContext, type ComponentType } from "react";
import type { Billing } from "@/services/billing";
import type { ConnectionService } from "@/services/connection";
import type { CsvPicker } from "@/services/csvPicker";
import type { FileStore } from "@/services/files";
import type { LocationService } from "@/services/location";
import type { PhotoService } from "@/services/photos";
import type { Push } from "@/services/push";
import type { ServerServices } from "@/services/server";
import type { SpeechService } from "@/services/speech";
import type { SystemShare } from "@/services/systemShare";
import type { MapProps } from "./map";

/** The services that the phone itself provides. */
export interface DeviceServices {
  MapView: ComponentType<MapProps>;
  billing: Billing;
  connection: ConnectionService;
  csvPicker: CsvPicker;
  files: FileStore;
  location: LocationService;
  photos: PhotoService;
  push: Push;
  speech: SpeechService;
  systemShare: SystemShare;
}

/** Everything outside the app. An entry point builds these and hands them in. */
export type Services = ServerServices & DeviceServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The app was started without its services.");
  return services;
}
