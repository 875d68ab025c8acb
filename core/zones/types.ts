import type { ZoneShape } from "./schemas";

export interface AvoidZone {
  id: string;
  userId: string;
  name: string;
  shape: ZoneShape;
  enabled: boolean;
  createdAt: number;
}
