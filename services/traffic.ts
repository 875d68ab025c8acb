import { contributeSpeeds, type SpeedsRequest } from "@/core/api/traffic";
import type { Backend } from "./backend";

export interface TrafficService {
  contribute(request: SpeedsRequest): Promise<void>;
}

export function createTrafficService(backend: Backend): TrafficService {
  return { contribute: (request) => backend.call(contributeSpeeds, request) };
}
