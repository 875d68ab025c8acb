export type ReportType = "incident" | "pothole" | "closure" | "hazard";

export interface Report {
  id: string;
  type: ReportType;
  lat: number;
  lng: number;
  note: string;
  photoUrl: string | null;
  status: "active" | "expired" | "hidden" | "removed";
  confirmations: number;
  dismissals: number;
  flags: number;
  createdAt: number;
  expiresAt: number;
}

/** As much of a report as routing and guidance need. */
export type RoadReport = Pick<Report, "id" | "type" | "lat" | "lng">;
