import { registerRootComponent } from "expo";
import { App } from "@/App";
import { builtInServices, sessionPersistence } from "@/phoneServices";
import type { Services } from "@/providers/services";
import { connectBackend } from "@/services/backend";
import { readBackendSettings } from "@/services/backendSettings";
import { phoneLocation } from "@/services/location";
import { phoneBilling } from "@/services/phoneBilling";
import { phonePush } from "@/services/phonePush";
import { createServerServices } from "@/services/server";
import { defineLocationTask } from "@/tasks/locationUpdates";

const services: Services = {
  ...createServerServices(connectBackend(readBackendSettings(), sessionPersistence)),
  ...builtInServices,
  billing: phoneBilling,
  location: phoneLocation,
  push: phonePush,
};

defineLocationTask();
registerRootComponent(() => <App services={services} />);
